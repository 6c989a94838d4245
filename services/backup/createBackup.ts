import type { Database, Executor } from '@/database/Database';
import { countTableRows, readTablePages } from '@/database/repositories/wholeTables';
import { documents, type DataSummary, type RowCounts } from '@/database/schema';
import type { Settings } from '@/domain/settings';
import type { ProgressListener } from '@/utils/processInChunks';

import type { BackupServices } from './BackupServices';
import { createArchive } from './createArchive';
import { BACKUP_TABLES, USER_DATA_TABLES } from './tables';

export const BACKUP_MIME_TYPE = 'application/zip';

export interface BackupOptions {
  currentSettings: Settings;
  now: Date;
  onProgress: ProgressListener;
}

export async function readRowCounts(executor: Executor): Promise<RowCounts> {
  const counts = await countTableRows(executor, USER_DATA_TABLES);
  return Object.fromEntries(
    BACKUP_TABLES.map(({ entryName }, tableIndex) => [entryName, counts[tableIndex] ?? 0]),
  );
}

export async function summarizeData(executor: Executor, settings: Settings, now: Date): Promise<DataSummary> {
  const documentRows = await executor.select({ filePath: documents.filePath }).from(documents);
  return {
    createdAt: now.toISOString(),
    settings,
    rowCounts: await readRowCounts(executor),
    filePaths: documentRows.map(({ filePath }) => filePath),
  };
}

/** Writes all data to a validated temporary file, and returns its URI. The caller deletes the file. */
export function createBackup(
  database: Database,
  services: BackupServices,
  { currentSettings, now, onProgress }: BackupOptions,
): Promise<string> {
  // On a phone that restores this backup, it is the latest one.
  const settings = { ...currentSettings, lastBackupAt: now.toISOString() };
  return database.runRead(async (executor) => {
    const summary = await summarizeData(executor, settings, now);
    const archive = await createArchive(executor, services, {
      summary,
      readPages: readTablePages,
      onProgress,
    });
    return archive.temporaryUri;
  });
}
