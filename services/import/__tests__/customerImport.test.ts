import fc from 'fast-check';

import { findCustomer } from '@/database/repositories/customers';
import { listAllCustomers } from '@/database/repositories/customerTransfer';
import { listCustomValues } from '@/database/repositories/customValues';
import { customerFieldsSchema, toCustomerFormValues } from '@/domain/customer';
import { saveTestActivity, saveTestCustomer } from '@/test/builders/customers';
import { importText } from '@/test/builders/imports';
import { createTestDatabase } from '@/test/testDatabase';
import { formatCsvRows } from '@/utils/csv';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

async function importCustomers(text, overrides) {
  const plan = await importText(database, 'customers', text, overrides);
  return { ...plan, customers: await database.runRead(listAllCustomers) };
}

test.each([
  [
    'matches headers in any case and width',
    ' Ｃｏｍｐａｎｙ ,Ｔ Ｅ Ｌ\nA,(03)0000-1111',
    { name: 'A', phone: '03-0000-1111' },
  ],
  [
    'uses the company as the name',
    '氏名,会社名\n見本 一郎,森商店',
    { name: '森商店', notes: 'Contact person: 見本 一郎' },
  ],
  ['joins a split name in reading order', '名,姓,会社名\n一郎,見本,', { name: '見本 一郎', notes: null }],
  [
    'joins a split address in reading order',
    'name,建物名,番地,市区町村,都道府県\nA,101,芝1-2,港区,東京都',
    { address: '東京都港区芝1-2 101' },
  ],
  [
    'does not repeat a prefecture',
    'name,都道府県,住所\nA,東京都,東京都港区芝1',
    { address: '東京都港区芝1' },
  ],
  ['replaces a line break in a name', 'name\n"森商店\r\n本店"', { name: '森商店 本店' }],
  [
    "does not use a person's reading for the company",
    '会社名,氏名,フリガナ\n森商店,見本,ミホン',
    { kana: '', notes: 'Contact person: 見本 (ミホン)' },
  ],
  [
    'keeps a second phone number in the notes',
    'name,携帯,電話\nA,090-0000-1111,03-0000-2222',
    { phone: '03-0000-2222', notes: '携帯: 090-0000-1111' },
  ],
  ['reads a date as Excel saves it', 'name,次回訪問日\nA,2027/4/5', { nextVisitDate: '2027-04-05' }],
  ['reads a status', 'name,ステータス\nA,見込み', { status: 'prospect' }],
  ['keeps a formula as text', 'name,備考\nA,=SUM(A1)', { notes: '=SUM(A1)' }],
])('%s', async (_description, text, expectedCustomer) => {
  expect(await importCustomers(text)).toMatchObject({
    customers: [expectedCustomer],
    errors: [],
    warnings: [],
  });
});

test.each([
  [
    'an invalid phone number',
    'name,TEL\nA,03-0000-1111(代表)',
    { phone: null, notes: 'TEL: 03-0000-1111(代表)' },
  ],
  ['two phone numbers in one cell', 'name,TEL\nA,03-0000-1111 03-0000-2222', { phone: null }],
  ['a lost leading zero', 'name,TEL\nA,300001111', { phone: '300001111' }],
  [
    'an ambiguous date',
    'name,次回予定\nA,01/02/2027',
    { nextVisitDate: null, notes: '次回予定: 01/02/2027' },
  ],
  ['an unknown status', 'name,status\nA,VIP', { status: 'ongoing', notes: 'status: VIP' }],
  ['rows enclosed by two stray quotes', 'name,memo\nA,"x\nB,12"', { name: 'A' }],
])('warns about %s', async (_description, text, expectedCustomer) => {
  expect(await importCustomers(text)).toMatchObject({
    customers: [expectedCustomer],
    warnings: [{ rowNumber: 2 }],
  });
});

test.each([
  [',港区', /name is empty/],
  [`${'あ'.repeat(101)},港区`, /Name: Use at most 100/],
  ['B,港区,芝', /more cells/],
  ['name,住所', /total or a heading/],
  ['合計 2件,', /total or a heading/],
])('rejects the row %j and imports the others', async (row, expectedMessage) => {
  expect(await importCustomers(`name,住所\nA,中区\n${row}\nC,西区`)).toMatchObject({
    customers: [{ name: 'A' }, { name: 'C' }],
    errors: [{ rowNumber: 3, message: expect.stringMatching(expectedMessage) }],
  });
});

test('applies a manual mapping and status to a file without a header', async () => {
  const { customers } = await importCustomers('0012\t森商店', {
    targets: ['notes', 'name'],
    defaultStatus: 'prospect',
  });

  expect(customers).toMatchObject([{ name: '森商店', status: 'prospect', notes: 'Column 1: 0012' }]);
});

test('creates a custom field for a column', async () => {
  const { customers } = await importCustomers('name,コード\nA,0012', { targets: ['name', 'newCustomField'] });

  expect(await database.runRead((executor) => listCustomValues(executor, customers[0].id))).toMatchObject([
    { label: 'コード', value: '0012' },
  ]);
});

describe('repeated rows', () => {
  test('with the same normalized name and address are merged, keeping what differs', async () => {
    const result = await importCustomers(
      'name,住所,TEL\n髙橋 商店,芝１,03-0000-1111\n高橋商店,芝1,03-0000-2222',
    );

    expect(result).toMatchObject({
      mergedRowCount: 1,
      customers: [{ phone: '03-0000-1111', notes: 'Phone: 03-0000-2222' }],
    });
  });

  test('with the same name, no address and different phones stay separate', async () => {
    const { customers } = await importCustomers('name,TEL\nA,03-0000-1111\nA,03-0000-2222');

    expect(customers).toHaveLength(2);
  });

  test('with only the same name and phone stay separate', async () => {
    const { customers } = await importCustomers('name,住所,TEL\nA,芝1,03-0000-1111\nA,芝2,03-0000-1111');

    expect(customers).toHaveLength(2);
  });
});

describe('an existing customer', () => {
  const TEXT = 'name,住所,kana,TEL,memo\n森商店,芝1,,03-0000-2222,午前のみ';
  let customerId;

  beforeEach(async () => {
    customerId = await saveTestCustomer(database, {
      name: '森商店',
      address: '芝1',
      kana: 'もり',
      status: 'suspended',
      phone: '03-0000-1111',
      notes: '裏口',
    });
    await saveTestActivity(database, customerId);
  });

  test('is skipped by default', async () => {
    expect((await importCustomers(TEXT)).customers).toMatchObject([{ phone: '03-0000-1111', notes: '裏口' }]);
  });

  test('is updated without losing the values that the row lacks', async () => {
    await importCustomers(TEXT, { updatesExisting: true });

    expect(await database.runRead((executor) => findCustomer(executor, customerId))).toMatchObject({
      kana: 'もり',
      status: 'suspended',
      phone: '03-0000-2222',
      notes: '裏口\n午前のみ',
      lastVisitAt: expect.any(String),
    });
  });

  test('is not updated when the row also matches another customer', async () => {
    await saveTestCustomer(database, { name: '森商店', address: '芝1' });

    expect(await importCustomers(TEXT, { updatesExisting: true })).toMatchObject({
      existingRecords: [],
      errors: [{ rowNumber: 2 }],
    });
  });

  test('does not get the same note twice', async () => {
    await importCustomers(TEXT, { updatesExisting: true });

    expect((await importCustomers(TEXT, { updatesExisting: true })).customers[0].notes).toBe(
      '裏口\n午前のみ',
    );
  });
});

describe('for arbitrary rows', () => {
  const cellArbitrary = fc.string({ unit: fc.constantFrom(...'森ﾓ 1０-(\n",=\''), maxLength: 4 });
  const rows = fc.sample(fc.array(cellArbitrary, { minLength: 5, maxLength: 5 }), { seed: 1, numRuns: 1200 });
  const text = formatCsvRows([
    ['name', 'kana', 'TEL', '住所', 'memo', 'No.'],
    ...rows.map((cells, rowIndex) => [...cells, rowIndex]),
  ]);

  test('the plan accounts for every row', async () => {
    const { customers, mergedRowCount, errors } = await importCustomers(text);

    expect(customers.length + mergedRowCount + errors.length).toBe(rows.length);
  });

  test('every imported customer passes through its form unchanged', async () => {
    const { customers } = await importCustomers(text);

    expect(
      customers.map((customer) => ({
        id: customer.id,
        ...customerFieldsSchema.parse(toCustomerFormValues(customer, [])),
      })),
    ).toEqual(customers);
  });
});
