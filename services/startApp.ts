import { openDatabase, type Database } from '@/database/Database';
import { findRestoreState } from '@/database/repositories/restoreState';
import type { SqlConnection } from '@/database/SqlConnection';
import type { LockRecord } from '@/domain/lock';
import type { Settings } from '@/domain/settings';

import type { AppServices } from './AppServices';
import { finishReplacement } from './backup/replaceData';
import { deleteLockRecord, readLockRecord } from './lock/lockStorage';
import { readSettings } from './settingsStorage';

export interface StartupResult {
  database: Database;
  settings: Settings;
  lockRecord: LockRecord | null;
}

async function isFreshInstall(connection: SqlConnection): Promise<boolean> {
  const schemaRows = await connection.executeQuery('SELECT name FROM sqlite_schema LIMIT 1', []);
  return schemaRows.length === 0;
}

/** Opens the stored data. No screen renders before this resolves. */
export async function startApp(services: AppServices): Promise<StartupResult> {
  const connection = await services.openSqlConnection();
  // A Keychain entry survives uninstallation. It is deleted before the first migration, so a failure is retried.
  if (await isFreshInstall(connection)) await deleteLockRecord(services.secureStore);

  const database = await openDatabase(connection);
  const restoreState = await database.runRead(findRestoreState);
  const [settings, lockRecord] = await Promise.all([
    // After an interrupted restore, the key-value store may still hold the settings of the replaced data.
    restoreState?.pendingSettings ?? readSettings(services.keyValueStore),
    readLockRecord(services.secureStore),
    finishReplacement(database, services),
  ]);
  return { database, settings, lockRecord };
}
