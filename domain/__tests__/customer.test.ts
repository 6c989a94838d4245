import { createCustomerSchema, toCustomerFormValues } from '../customer';

const CUSTOM_FIELDS = [
  { fieldId: 'seats', label: '席数', type: 'number', value: null },
  { fieldId: 'renewal', label: '更新日', type: 'date', value: null },
];

function parseCustomer(overrides) {
  return createCustomerSchema(CUSTOM_FIELDS).safeParse({
    ...toCustomerFormValues(null, CUSTOM_FIELDS),
    name: '田中青果',
    ...overrides,
  });
}

function listErrorKeys(overrides) {
  return parseCustomer(overrides).error?.issues.map((issue) => issue.message) ?? [];
}

test('trims the name', () => {
  expect(parseCustomer({ name: '　田中青果 ' }).data.name).toBe('田中青果');
});

test('accepts a name of 100 code points outside the BMP', () => {
  expect(listErrorKeys({ name: '𠮷'.repeat(100) })).toEqual([]);
});

test.each([
  ['a blank name', { name: '　' }, 'validation.required'],
  ['a name of 101 characters', { name: 'あ'.repeat(101) }, 'validation.nameTooLong'],
  ['notes of 20,001 characters', { notes: 'あ'.repeat(20_001) }, 'validation.longTextTooLong'],
  ['a phone number with letters', { phone: '03-0000-1111 内線2' }, 'validation.invalidPhone'],
  ['text in a number field', { customValues: { seats: '多い' } }, 'validation.invalidNumber'],
  [
    'an impossible date in a date field',
    { customValues: { renewal: '2027-02-30' } },
    'validation.invalidDate',
  ],
])('rejects %s', (_description, overrides, expectedKey) => {
  expect(listErrorKeys(overrides)).toEqual([expectedKey]);
});

test.each(['(0265)22-0000', '０２６５－２２－００００', '0265ー22ー0000', '0265 22 0000', '0265(22)0000'])(
  'normalizes the phone number %s',
  (phone) => {
    expect(parseCustomer({ phone }).data.phone).toBe('0265-22-0000');
  },
);

test('keeps the text that follows a NUL character', () => {
  expect(parseCustomer({ notes: '前\0後' }).data.notes).toBe('前後');
});

test('stores a typed number in canonical form', () => {
  expect(parseCustomer({ customValues: { seats: '１，２００' } }).data.customValues.seats).toBe('1200');
});

test('drops the value of a field that no longer exists', () => {
  expect(parseCustomer({ customValues: { deleted: 'x' } }).data.customValues).toEqual({
    seats: null,
    renewal: null,
  });
});
