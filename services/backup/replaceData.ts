import { sql } from 'drizzle-orm';

import type { Database, Executor } from '@/database/Database';
import { rebuildDerivedOrderData } from '@/database/repositories/orderedProducts';
import {
  clearPendingSettings,
  findRestoreState,
  saveRestoreState,
} from '@/database/repositories/restoreState';
import { undoRows } from '@/database/schema';
import { settingsSchema, type Settings } from '@/domain/settings';

import type { BackupServices } from './BackupServices';
import { USER_DATA_TABLES } from './tables';
import { deleteAllDrafts } from '../draftStorage';
import { deleteOrphanedFiles, logCleanupError } from '../files/documentFiles';
import type { KeyValueStore } from '../KeyValueStore';
import { writeSettings } from '../settingsStorage';

export async function deleteUserRows(executor: Executor): Promise<void> {
  // Referring tables go first, so that no cascade has work to do.
  for (const table of [...USER_DATA_TABLES].reverse()) await executor.delete(table);
}

/** Brings the key-value store up to date with a committed replacement. Does nothing if it already is. */
export async function applyPendingSettings(database: Database, keyValueStore: KeyValueStore): Promise<void> {
  const state = await database.runRead(findRestoreState);
  if (!state?.pendingSettings) return;
  await deleteAllDrafts(keyValueStore);
  await writeSettings(keyValueStore, state.pendingSettings);
  await database.runTransaction(clearPendingSettings);
}

/**
 * Runs the steps outside SQLite that follow the commit of a restore or of "Delete all data". Every launch
 * calls it too, which completes an interrupted run, so it never rejects.
 */
export async function finishReplacement(
  database: Database,
  { keyValueStore, fileStore }: BackupServices,
): Promise<void> {
  await applyPendingSettings(database, keyValueStore).catch(logCleanupError);
  await deleteOrphanedFiles(database, fileStore);
}

/** Deletes all rows, files and drafts and the undo copy. Returns the new settings, which keep only the language. */
export async function deleteAllData(
  database: Database,
  services: BackupServices,
  currentSettings: Settings,
): Promise<Settings> {
  const pendingSettings = settingsSchema.parse({ language: currentSettings.language });
  await database.runTransaction(async (executor) => {
    await deleteUserRows(executor);
    await rebuildDerivedOrderData(executor);
    await executor.delete(undoRows);
    await saveRestoreState(executor, { pendingSettings, undoSummary: null });
  });
  await finishReplacement(database, services);
  await services.fileStore.clearTemporaryFiles().catch(logCleanupError);
  // VACUUM cannot run in a transaction.
  await database.runRead(eraseDeletedContent).catch(logCleanupError);
  return pendingSettings;
}

/** Deleted text otherwise remains in the database's free pages and in the write-ahead log. */
async function eraseDeletedContent(executor: Executor): Promise<void> {
  await executor.run(sql`VACUUM`);
  await executor.run(sql`PRAGMA wal_checkpoint(TRUNCATE)`);
}
