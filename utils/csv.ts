import Papa from 'papaparse';

// On Hermes, papaparse is quadratic in the length of a quoted, non-ASCII input, so the input is parsed in chunks.
const PARSE_CHUNK_LENGTH = 65_536;

// Spreadsheets evaluate a cell that starts with one of these, and Japanese Excel also accepts the full-width forms.
// Including the apostrophe, which is the escape character, makes the escape reversible.
const FORMULA_PREFIX_PATTERN = /^[=+\-@\t\r'＝＋－＠]/;
const UNPARSE_CONFIG = { escapeFormulae: FORMULA_PREFIX_PATTERN };
const QUOTED_CHARACTER_PATTERN = /[",\r\n\uFEFF]/;

/** Excel reads a CSV file as UTF-8 only if it starts with this. */
export const BYTE_ORDER_MARK = '\uFEFF';

export type CsvCell = string | number | null;

export interface ParsedCsv {
  /** The rows before the first malformed one. */
  rows: string[][];
  /** Whether the row after `rows` has an unterminated or misplaced quote. */
  hasQuoteError: boolean;
}

/** Parses `text`, whose rows may end in any mix of CRLF, LF and CR. Stops soon after `maxRowCount` rows. */
export function parseCsv(text: string, delimiter: string, maxRowCount = Infinity): ParsedCsv {
  const result: ParsedCsv = { rows: [], hasQuoteError: false };
  // papaparse accepts one kind of line ending per input. Line breaks inside quoted cells stay as they are.
  const unifiedText = text.replace(/("[^"]*")|\r\n?/g, (_match, quotedText?: string) => quotedText ?? '\n');

  const config: Papa.ParseConfig<string[]> & Pick<Papa.ParseLocalConfig<string[]>, 'chunk' | 'chunkSize'> = {
    delimiter,
    newline: '\n',
    chunkSize: PARSE_CHUNK_LENGTH,
    chunk({ data, errors }, parser) {
      // An error past the end of `data` belongs to a partial row, which the next chunk parses again.
      const errorRowIndex = errors.find(({ row = 0 }) => row < data.length)?.row;
      for (const row of data.slice(0, errorRowIndex)) result.rows.push(row);
      result.hasQuoteError = errorRowIndex !== undefined;
      if (result.hasQuoteError || result.rows.length > maxRowCount) parser.abort();
    },
  };
  Papa.parse(unifiedText.replace(/\n$/, ''), config);
  return result;
}

/** Returns CRLF-terminated lines in which no text cell can run as a formula. */
export function formatCsvRows(rows: CsvCell[][]): string {
  return rows.length === 0 ? '' : `${Papa.unparse(rows, UNPARSE_CONFIG)}\r\n`;
}

/** Formats one text cell like `formatCsvRows`. Most cells need no change, and skip the much slower library call. */
export function formatCsvCell(text: string): string {
  if (!FORMULA_PREFIX_PATTERN.test(text) && !QUOTED_CHARACTER_PATTERN.test(text)) return text;
  return Papa.unparse([[text]], UNPARSE_CONFIG);
}

/** Reverses the formula escape of `formatCsvRows`. */
export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PREFIX_PATTERN.test(cell.slice(1)) ? cell.slice(1) : cell;
}
