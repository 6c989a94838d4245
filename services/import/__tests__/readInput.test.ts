import Encoding from 'encoding-japanese';

import { MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT } from '@/constants/limits';

import { CUSTOMER_ALIASES } from '../customerColumns';
import { decodeImportFile } from '../decodeImportFile';
import { cleanCell, getDataRows, getHeaders, readImportTable } from '../importTable';

const CLEAN_TEXT = '顧客名,フリガナ\n㈱髙﨑屋①,ﾀｶｻｷﾔ\n森商店,ﾓﾘ\n';
const EXPECTED_CELLS = [
  ['顧客名', 'フリガナ'],
  ['㈱髙﨑屋①', 'ﾀｶｻｷﾔ'],
  ['森商店', 'ﾓﾘ'],
];

function readTable(content) {
  return readImportTable(decodeImportFile(new Uint8Array(Buffer.from(content))), CUSTOMER_ALIASES);
}

test.each([
  ['UTF-8', CLEAN_TEXT],
  ['UTF-8 with a BOM and quotes', `\uFEFF${CLEAN_TEXT.replace(/[^,\n]+/g, '"$&"')}`],
  ['Shift_JIS', Encoding.convert(CLEAN_TEXT, { from: 'UNICODE', to: 'SJIS', type: 'array' })],
  ["Excel's Unicode text", Buffer.from(`\uFEFF${CLEAN_TEXT.replaceAll(',', '\t')}`, 'utf16le')],
  ['semicolons', CLEAN_TEXT.replaceAll(',', ';')],
  ['CR line endings', CLEAN_TEXT.replaceAll('\n', '\r')],
  ['title lines', `顧客\n作成日,2027/1/9\n\n${CLEAN_TEXT}`],
  ['empty rows', CLEAN_TEXT.replaceAll('\n', '\n,\n \n')],
  ['padded cells', CLEAN_TEXT.replaceAll(',', '\0 , ')],
])('reads the same cells from a file with %s', (_description, content) => {
  const table = readTable(content);

  expect([getHeaders(table), ...getDataRows(table).map(({ cells }) => cells.map(cleanCell))]).toEqual(
    EXPECTED_CELLS,
  );
});

test.each([
  ['empty', ''],
  ['empty', '顧客名,住所\n'],
  ['spreadsheet', 'PK\x03\x04'],
  ['notText', '%PDF-1.7'],
  ['tooLarge', new ArrayBuffer(MAX_IMPORT_BYTES + 1)],
  ['tooManyRows', `name\n${'A\n'.repeat(MAX_IMPORT_ROW_COUNT + 1)}`],
  ['tooManyColumns', `name${',A'.repeat(500)}\nA`],
])('refuses input with the reason %s', (reason, content) => {
  expect(() => readTable(content)).toThrow(expect.objectContaining({ reason }));
});

test.each(['森商店,港区\n', '"森商店",港区\n'])(
  'reports the row of an unterminated quote before %j',
  (nextRow) => {
    expect(() => readTable(`顧客名,住所\n\n田中青果,"横浜市\n${nextRow}`)).toThrow(
      expect.objectContaining({ reason: 'unterminatedQuote', rowNumber: 3 }),
    );
  },
);

test('numbers rows as a spreadsheet does', () => {
  const table = readTable('顧客名,メモ\nA,"1\n2"\n\nB,\n');

  expect(getDataRows(table).map((row) => row.rowNumber)).toEqual([2, 4]);
});

test('does not take a data row for the header because of one matching cell', () => {
  expect(readTable('田中青果,仕入先\n森商店,取引先\n').headerIndex).toBeNull();
});

test('composes decomposed kana without replacing compatibility kanji', () => {
  expect(cleanCell('\uFA19戸ハ\u309Aン')).toBe('\uFA19戸パン');
});
