import type { SqlValue } from '@/database/SqlConnection';
import { formatCsvCell, unescapeFormula } from '@/utils/csv';

import type { BackupColumn } from './BackupTable';

// In a nullable column an empty cell is null, so the empty string needs its own escape.
const EMPTY_STRING_ESCAPE = '\\e';
const ESCAPES: Record<string, string> = { '\\': '\\\\', '\n': '\\n', '\r': '\\r' };
const ESCAPED_CHARACTER_PATTERN = /[\\\n\r]/g;

const UNESCAPES: Record<string, string> = {
  '\\\\': '\\',
  '\\n': '\n',
  '\\r': '\r',
  [EMPTY_STRING_ESCAPE]: '',
};
const ESCAPE_PATTERN = /\\./g;

function escapeCharacter(character: string): string {
  return ESCAPES[character] ?? character;
}

function escapeText(text: string, isNullable: boolean): string {
  if (text === '' && isNullable) return EMPTY_STRING_ESCAPE;
  return formatCsvCell(text.replace(ESCAPED_CHARACTER_PATTERN, escapeCharacter));
}

/** Returns one CRLF-terminated line per row. It escapes the free text in `rows` in place. */
export function formatBackupRows(rows: SqlValue[][], columns: BackupColumn[]): string {
  columns.forEach(({ isFreeText, isNullable }, columnIndex) => {
    if (!isFreeText) return;
    for (const row of rows) {
      const value = row[columnIndex];
      if (typeof value === 'string') row[columnIndex] = escapeText(value, isNullable);
    }
  });
  return rows.map((row) => `${row.join(',')}\r\n`).join('');
}

/** Returns the text of a free-text cell that `parseCsv` has unquoted. */
export function unescapeText(cell: string): string {
  const text = unescapeFormula(cell);
  return text.includes('\\') ? text.replace(ESCAPE_PATTERN, (escape) => UNESCAPES[escape] ?? escape) : text;
}
