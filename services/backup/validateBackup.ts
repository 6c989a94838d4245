import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { MAX_DOCUMENT_COUNT } from '@/constants/limits';
import { documents } from '@/database/schema';
import type { Settings } from '@/domain/settings';
import { createProgressCounter, yieldAfterTimeSlice, type ProgressListener } from '@/utils/processInChunks';

import { BackupRefusedError } from './BackupRefusedError';
import type { BackupServices } from './BackupServices';
import { getEntryName, type BackupTable } from './BackupTable';
import { readCsvRows } from './decodeTable';
import { isDocumentEntryName } from './manifest';
import { openArchive, type Archive } from './openArchive';
import { decodeSettings, SETTINGS_ENTRY_NAME } from './settingsCsv';
import { BACKUP_TABLES } from './tables';

const REFERENCED_TABLES = BACKUP_TABLES.flatMap(({ columns }) =>
  columns.map((column) => column.referencedTable),
);

/** Holds only referenced tables, so that the keys of the largest tables are released early. */
type KeysByTable = Map<SQLiteTable, Set<string>>;

/** It holds no rows. Decoding them again during the restore takes far less memory than keeping them. */
export interface ValidatedBackup extends Archive {
  settings: Settings;
}

/** A parsed cell can be a view of its whole chunk of text, which a set of keys must not keep in memory. */
function copyKey(key: string): string {
  return JSON.stringify(key);
}

/** Returns a function that checks the table's rows in order, and records their keys in `keysByTable`. */
function createRowValidator(
  { table, entryName, columns, getKey }: BackupTable,
  keysByTable: KeysByTable,
): (cells: string[]) => void {
  const keys = new Set<string>();
  if (REFERENCED_TABLES.includes(table)) keysByTable.set(table, keys);

  return (cells) => {
    // The header is row 1, and each earlier row has added one key.
    const rowNumber = keys.size + 2;
    columns.forEach((column, columnIndex) => {
      const cell = cells[columnIndex] ?? '';
      if (cell === '' && column.isNullable) return;
      if (column.pattern && !column.pattern.test(cell)) {
        throw new BackupRefusedError('invalidValue', { entryName, rowNumber, columnName: column.name });
      }
      if (column.referencedTable && !keysByTable.get(column.referencedTable)?.has(copyKey(cell))) {
        throw new BackupRefusedError('danglingReference', { entryName, rowNumber, columnName: column.name });
      }
    });

    const key = copyKey(getKey(cells));
    if (keys.has(key)) throw new BackupRefusedError('duplicateRow', { entryName, rowNumber });
    keys.add(key);
  };
}

/** Checks every entry, value and reference of the archive in `bytes`. Rejects with `BackupRefusedError`. */
export async function validateBackup(
  services: BackupServices,
  bytes: Uint8Array,
  onProgress: ProgressListener,
): Promise<ValidatedBackup> {
  const archive = await openArchive(services, bytes);
  const { rowCounts, sha256 } = archive.manifest;
  const settings = decodeSettings(await archive.readEntry(SETTINGS_ENTRY_NAME));

  const countRows = createProgressCounter(Object.values(rowCounts), onProgress);
  const keysByTable: KeysByTable = new Map();
  for (const backupTable of BACKUP_TABLES) {
    const validateRow = createRowValidator(backupTable, keysByTable);
    await readCsvRows(archive, backupTable, (rows) => {
      rows.forEach(validateRow);
      countRows(rows.length);
    });
  }

  const documentCount = rowCounts[getEntryName(documents)] ?? 0;
  if (documentCount > MAX_DOCUMENT_COUNT) throw new BackupRefusedError('tooManyDocuments');
  for (const entryName of Object.keys(sha256).filter(isDocumentEntryName)) {
    await archive.readEntry(entryName);
    await yieldAfterTimeSlice();
  }
  return { ...archive, settings };
}
