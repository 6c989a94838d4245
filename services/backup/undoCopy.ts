import type { Database, Executor } from '@/database/Database';
import { findRestoreState } from '@/database/repositories/restoreState';
import { copyToUndoRows, readUndoPages } from '@/database/repositories/wholeTables';
import { undoRows } from '@/database/schema';
import type { ProgressListener } from '@/utils/processInChunks';

import type { BackupServices } from './BackupServices';
import { createArchive } from './createArchive';
import { BACKUP_TABLES } from './tables';
import type { ValidatedBackup } from './validateBackup';
import { discardTemporaryFile } from '../files/documentFiles';

/** Copies the rows inside SQLite, which is many times faster than writing an archive on every restore. */
export async function saveUndoRows(executor: Executor): Promise<void> {
  await executor.delete(undoRows);
  for (const backupTable of BACKUP_TABLES) await copyToUndoRows(executor, backupTable);
}

/** Converts the data that the last restore replaced to a backup, so that undoing is an ordinary restore. */
export function openUndoCopy(
  database: Database,
  services: BackupServices,
  onProgress: ProgressListener,
): Promise<ValidatedBackup> {
  return database.runRead(async (executor) => {
    const summary = (await findRestoreState(executor))?.undoSummary;
    if (!summary) throw new Error('restore_state has no undoSummary');
    const { temporaryUri, backup } = await createArchive(executor, services, {
      summary,
      readPages: readUndoPages,
      onProgress,
    });
    await discardTemporaryFile(services.fileStore, temporaryUri);
    return backup;
  });
}
