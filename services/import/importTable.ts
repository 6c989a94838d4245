import { MAX_IMPORT_COLUMN_COUNT, MAX_IMPORT_ROW_COUNT } from '@/constants/limits';
import { parseCsv, unescapeFormula } from '@/utils/csv';

import { countKnownHeaders, type ColumnAliases } from './columnMapping';
import { assertImportSize } from './decodeImportFile';
import { ImportRefusedError } from './ImportRefusedError';

const DELIMITERS = ['\t', ',', ';'];
const SAMPLE_LENGTH = 16_384;

/** The header must be among this many non-empty rows at the top. */
export const HEADER_SEARCH_ROW_COUNT = 20;

// Empty rows do not count toward the row limit, but a spreadsheet has at most this many rows.
const MAX_PARSED_ROW_COUNT = 1_048_576;

// Only these sequences are composed, because NFC on the whole cell would also replace name kanji such as 神 (U+FA19).
const DECOMPOSED_CHARACTER_PATTERN = /[^][\u0300-\u036F\u3099\u309A]+/g;
const CONTROL_CHARACTER_PATTERN = /[\0-\x08\x0E-\x1F\x7F]/g;
const VISIBLE_CHARACTER_PATTERN = /[^\s\0-\x1F]/;

export interface TableRow {
  /** As a spreadsheet shows it: from 1, counting empty rows. */
  rowNumber: number;
  /** Unprocessed; read them through `cleanCell`. */
  cells: string[];
}

export interface ImportTable {
  delimiter: string;
  /** The non-empty rows, including any title rows and the header. */
  rows: TableRow[];
  /** An index into `rows`, or null when the table has no header. Rows above the header are not imported. */
  headerIndex: number | null;
}

export function cleanCell(cell = ''): string {
  return unescapeFormula(cell.replace(CONTROL_CHARACTER_PATTERN, '').trim())
    .replace(/\r\n?/g, '\n')
    .replace(DECOMPOSED_CHARACTER_PATTERN, (character) => character.normalize('NFC'));
}

function hasContent(cell: string): boolean {
  return VISIBLE_CHARACTER_PATTERN.test(cell);
}

function toNonEmptyRows(cellRows: string[][]): TableRow[] {
  return cellRows.flatMap((cells, rowIndex) =>
    cells.some(hasContent) ? [{ rowNumber: rowIndex + 1, cells }] : [],
  );
}

/** Returns the first of the rows with the most known headers. */
function findHeader(
  rows: TableRow[],
  aliases: ColumnAliases,
): { headerIndex: number | null; matchCount: number } {
  let best: ReturnType<typeof findHeader> = { headerIndex: null, matchCount: 0 };
  let hasOnlyTitlesAbove = true;
  for (const [rowIndex, { cells }] of rows.slice(0, HEADER_SEARCH_ROW_COUNT).entries()) {
    const matchCount = countKnownHeaders(cells.map(cleanCell), aliases);
    // One match below a row of several values is more likely a data cell, such as the category 取引先.
    if (matchCount > best.matchCount && (matchCount > 1 || hasOnlyTitlesAbove)) {
      best = { headerIndex: rowIndex, matchCount };
    }
    hasOnlyTitlesAbove &&= cells.filter(hasContent).length === 1;
  }
  return best;
}

/** Prefers the delimiter that yields the most known headers, and then the one that splits the most rows. */
function selectDelimiter(text: string, aliases: ColumnAliases): string {
  const candidates = DELIMITERS.map((delimiter) => {
    const rows = toNonEmptyRows(parseCsv(text.slice(0, SAMPLE_LENGTH), delimiter).rows);
    const splitRowCount = rows.filter(({ cells }) => cells.length > 1).length;
    return { delimiter, matchCount: findHeader(rows, aliases).matchCount, splitRowCount };
  });
  return candidates.reduce((best, next) =>
    (next.matchCount - best.matchCount || next.splitRowCount - best.splitRowCount) > 0 ? next : best,
  ).delimiter;
}

export function getDataRows({ rows, headerIndex }: ImportTable): TableRow[] {
  return headerIndex === null ? rows : rows.slice(headerIndex + 1);
}

/** Returns one header per column. Without a header row, each one is empty. */
export function getHeaders({ rows, headerIndex }: ImportTable): string[] {
  if (headerIndex !== null) return rows[headerIndex]?.cells.map(cleanCell) ?? [];
  const cellCounts = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(({ cells }) => cells.length);
  return new Array<string>(Math.max(...cellCounts)).fill('');
}

/** Reads the text of a file, or cells pasted from a spreadsheet. Throws `ImportRefusedError`. */
export function readImportTable(text: string, aliases: ColumnAliases): ImportTable {
  assertImportSize(text.length);
  const delimiter = selectDelimiter(text, aliases);
  const parsed = parseCsv(text, delimiter, MAX_PARSED_ROW_COUNT);
  if (parsed.hasQuoteError) throw new ImportRefusedError('unterminatedQuote', parsed.rows.length + 1);
  if (parsed.rows.length > MAX_PARSED_ROW_COUNT) throw new ImportRefusedError('tooManyRows');

  const rows = toNonEmptyRows(parsed.rows);
  if (rows.some(({ cells }) => cells.length > MAX_IMPORT_COLUMN_COUNT)) {
    throw new ImportRefusedError('tooManyColumns');
  }

  const table = { delimiter, rows, headerIndex: findHeader(rows, aliases).headerIndex };
  const dataRowCount = getDataRows(table).length;
  if (dataRowCount === 0) throw new ImportRefusedError('empty');
  if (dataRowCount > MAX_IMPORT_ROW_COUNT) throw new ImportRefusedError('tooManyRows');
  return table;
}
