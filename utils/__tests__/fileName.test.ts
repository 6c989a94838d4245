import fc from 'fast-check';

import { buildFileName, getFileExtension } from '../fileName';

test.each([
  ['Scan.PDF', '.pdf'],
  ['見積.2027.xlsx', '.xlsx'],
  ['README', ''],
  ['No.1の見積', ''],
])('getFileExtension(%j) is %j', (fileName, expected) => {
  expect(getFileExtension(fileName)).toBe(expected);
});

test.each([
  ['夏ギフト見積書', '夏ギフト見積書.pdf'],
  ['価格表.PDF', '価格表.pdf'],
  ['価格表 v1.2', '価格表 v1.2.pdf'],
  ['4/14 [至急]: 見積?', '4_14 _至急__ 見積_.pdf'],
  ['../見積', '_._見積.pdf'],
  ['見積\n控え', '見積_控え.pdf'],
])('buildFileName(%j) is %j', (title, expected) => {
  expect(buildFileName(title, '.pdf')).toBe(expected);
});

test('buildFileName fits 100 four-byte characters in 255 bytes', () => {
  expect(Buffer.byteLength(buildFileName('𠮷'.repeat(100), '.numbers'))).toBeLessThanOrEqual(255);
});

test('buildFileName returns one visible path segment for any title', () => {
  fc.assert(
    fc.property(fc.string({ minLength: 1 }), (title) => {
      expect(buildFileName(title, '.pdf')).toMatch(/^[^./\\][^/\\]*\.pdf$/);
    }),
    { seed: 1 },
  );
});
