import type { SqlValue } from '@/database/SqlConnection';
import { parseCsv } from '@/utils/csv';
import { yieldAfterTimeSlice } from '@/utils/processInChunks';

import { BackupRefusedError } from './BackupRefusedError';
import type { BackupColumn, BackupRow, BackupTable } from './BackupTable';
import { unescapeText } from './cellEscapes';
import type { Archive } from './openArchive';

const CHUNK_BYTE_COUNT = 60 * 1024;
const LINE_FEED = 0x0a;

/** Line breaks in values are escaped, so each line feed ends a row and each chunk parses on its own. */
function splitAtRowEnds(bytes: Uint8Array): Uint8Array[] {
  const chunks: Uint8Array[] = [];
  let startOffset = 0;
  while (startOffset < bytes.length) {
    const lineFeedOffset = bytes.indexOf(LINE_FEED, startOffset + CHUNK_BYTE_COUNT);
    const endOffset = lineFeedOffset === -1 ? bytes.length : lineFeedOffset + 1;
    chunks.push(bytes.subarray(startOffset, endOffset));
    startOffset = endOffset;
  }
  return chunks;
}

function decodeCell(cell: string, column: BackupColumn): SqlValue {
  if (cell === '' && column.isNullable) return null;
  if (column.isFreeText) return unescapeText(cell);
  return column.isInteger ? Number(cell) : cell;
}

export function decodeRow(columns: BackupColumn[], cells: string[]): BackupRow {
  const row: BackupRow = {};
  columns.forEach((column, columnIndex) => {
    row[column.propertyName] = decodeCell(cells[columnIndex] ?? '', column);
  });
  return row;
}

/** Checks the table's header and dimensions, and passes its rows to `processRows` a chunk at a time. */
export async function readCsvRows(
  archive: Archive,
  { entryName, columns }: BackupTable,
  processRows: (rows: string[][]) => void | Promise<void>,
): Promise<void> {
  const malformedError = new BackupRefusedError('malformedEntry', { entryName });
  const decoder = new TextDecoder();
  const bytes = await archive.readEntry(entryName);

  const bodyOffset = bytes.indexOf(LINE_FEED) + 1;
  const header = decoder.decode(bytes.subarray(0, bodyOffset)).trim();
  if (header !== columns.map(({ name }) => name).join(',')) throw malformedError;

  let rowCount = 0;
  for (const chunk of splitAtRowEnds(bytes.subarray(bodyOffset))) {
    const csv = parseCsv(decoder.decode(chunk), ',');
    if (csv.hasQuoteError || csv.rows.some((cells) => cells.length !== columns.length)) throw malformedError;
    await processRows(csv.rows);
    rowCount += csv.rows.length;
    await yieldAfterTimeSlice();
  }
  if (rowCount !== archive.manifest.rowCounts[entryName]) throw malformedError;
}
