import fc from 'fast-check';

import { formatCsvRows, parseCsv, unescapeFormula } from '../csv';

test('accepts mixed line endings and keeps those inside quotes', () => {
  expect(parseCsv('a,b\r\nc,"d\r\ne"\rf,g\n', ',').rows).toEqual([
    ['a', 'b'],
    ['c', 'd\r\ne'],
    ['f', 'g'],
  ]);
});

test('parses quoted cells that cross chunk boundaries', () => {
  const rows = Array.from({ length: 9000 }, (_, rowIndex) => [`顧客"${rowIndex}"`, '一行目\n二行目, 続き']);

  expect(parseCsv(formatCsvRows(rows), ',')).toEqual({ rows, hasQuoteError: false });
});

test('reports an unterminated quote after the first chunk at its row', () => {
  const validRows = 'name,address\n'.repeat(9000);

  const { rows, hasQuoteError } = parseCsv(`${validRows}name,"address\n${validRows}`, ',');

  expect({ rowCount: rows.length, hasQuoteError }).toEqual({ rowCount: 9000, hasQuoteError: true });
});

test.each(['=1+1', '+81', '-2', '@SUM(A1)', '=1\n+2', '＝1'])('escapes the formula %j', (cell) => {
  expect(parseCsv(formatCsvRows([[cell]]), ',').rows).toEqual([[`'${cell}`]]);
});

test('formatting and parsing return any cells unchanged', () => {
  const cellArbitrary = fc.string({ unit: fc.constantFrom(...'",\r\n\'=+\\ 0あ😀') });
  const property = fc.property(fc.array(fc.tuple(cellArbitrary, cellArbitrary)), (rows) => {
    expect(parseCsv(formatCsvRows(rows), ',').rows.map((cells) => cells.map(unescapeFormula))).toEqual(rows);
  });

  fc.assert(property, { seed: 1 });
});
