import { eq } from 'drizzle-orm';

import type { Database, Executor } from '@/database/Database';
import { insertRows } from '@/database/insertRows';
import { rebuildDerivedOrderData } from '@/database/repositories/orderedProducts';
import { saveRestoreState } from '@/database/repositories/restoreState';
import { runWithoutIndexes } from '@/database/repositories/runWithoutIndexes';
import { documents } from '@/database/schema';
import type { Settings } from '@/domain/settings';
import { getFileExtension } from '@/utils/fileName';
import {
  createProgressCounter,
  scaleProgress,
  yieldAfterTimeSlice,
  type ProgressListener,
} from '@/utils/processInChunks';

import type { BackupServices } from './BackupServices';
import { summarizeData, type BackupOptions } from './createBackup';
import { decodeRow, readCsvRows } from './decodeTable';
import { getDocumentEntryName } from './manifest';
import { deleteUserRows, finishReplacement } from './replaceData';
import { BACKUP_TABLES } from './tables';
import { saveUndoRows } from './undoCopy';
import type { ValidatedBackup } from './validateBackup';
import { deleteOrphanedFiles } from '../files/documentFiles';

const INSERT_START_FRACTION = 0.1;
const INSERT_END_FRACTION = 0.85;

async function replaceRows(
  executor: Executor,
  backup: ValidatedBackup,
  onProgress: ProgressListener,
): Promise<void> {
  const countRows = createProgressCounter(
    Object.values(backup.manifest.rowCounts),
    scaleProgress(onProgress, INSERT_START_FRACTION, INSERT_END_FRACTION),
  );
  await deleteUserRows(executor);
  for (const backupTable of BACKUP_TABLES) {
    const { table, columns, deriveColumns } = backupTable;
    await readCsvRows(backup, backupTable, async (csvRows) => {
      const rows = csvRows.map((cells) => decodeRow(columns, cells));
      for (const row of rows) Object.assign(row, deriveColumns?.(row));
      await insertRows(executor, table, rows);
      countRows(rows.length);
    });
  }
}

/** Gives each restored document a new file path, so that no file of the old data is overwritten. */
async function stageDocumentFiles(
  executor: Executor,
  { fileStore }: BackupServices,
  backup: ValidatedBackup,
  allocateFilePath: (extension: string) => string,
): Promise<void> {
  for (const document of await executor.select().from(documents)) {
    const entryName = getDocumentEntryName(document.filePath);
    const filePath = allocateFilePath(getFileExtension(document.filePath));
    if (entryName in backup.manifest.sha256) {
      await fileStore.writeFile(filePath, await backup.readEntry(entryName));
    }
    await executor.update(documents).set({ filePath }).where(eq(documents.id, document.id));
    await yieldAfterTimeSlice();
  }
}

/**
 * Replaces all rows, files and settings with those of `backup`, keeps the replaced data as the undo copy, and
 * returns the new settings. The SQL commit is the only commit point: before it, nothing of the old data has
 * changed, and after it, `finishReplacement` can complete the restore from `restore_state` alone.
 */
export async function restoreBackup(
  database: Database,
  services: BackupServices,
  backup: ValidatedBackup,
  { currentSettings, now, onProgress }: BackupOptions,
): Promise<Settings> {
  const stagedFilePaths: string[] = [];

  function allocateFilePath(extension: string): string {
    const filePath = services.generateId() + extension;
    stagedFilePaths.push(filePath);
    return filePath;
  }

  try {
    await database.runTransaction(async (executor) => {
      const undoSummary = await summarizeData(executor, currentSettings, now);
      await saveUndoRows(executor);
      await runWithoutIndexes(executor, () => replaceRows(executor, backup, onProgress));
      await rebuildDerivedOrderData(executor);
      await stageDocumentFiles(executor, services, backup, allocateFilePath);
      await saveRestoreState(executor, { pendingSettings: backup.settings, undoSummary });
    });
  } catch (error) {
    await deleteOrphanedFiles(database, services.fileStore, stagedFilePaths);
    throw error;
  }
  await finishReplacement(database, services);
  onProgress(1);
  return backup.settings;
}
