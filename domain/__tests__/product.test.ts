import { getProductKey, normalizeProductCode, parseProductReference } from '../product';

test('compares codes regardless of width, case and surrounding spaces', () => {
  expect(normalizeProductCode(' ａ－０１　')).toBe(normalizeProductCode('A-01'));
});

test('keeps the leading zeros of a code', () => {
  expect(normalizeProductCode('007')).toBe('007');
});

test('a name without a code differs from a code with the same text', () => {
  expect(getProductKey({ productCode: '', productName: 'a-01' })).not.toBe(
    getProductKey({ productCode: 'a-01', productName: '' }),
  );
});

test.each([
  ['Ａ-01', 'Ａ-01', ''],
  ['しょうゆ1L', '', 'しょうゆ1L'],
  ['Ketchup', '', 'Ketchup'],
])('reads %s as the code "%s" and the name "%s"', (text, productCode, productName) => {
  expect(parseProductReference(text)).toEqual({ productCode, productName });
});
