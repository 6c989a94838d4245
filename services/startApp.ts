import { openDatabase, type Database } from '@/database/Database';
import type { Settings } from '@/domain/settings';

import type { AppServices } from './AppServices';
import { readSettings } from './settingsStorage';

export interface StartupResult {
  database: Database;
  settings: Settings;
}

/** Opens the stored data. No screen renders before this resolves. */
export async function startApp(services: AppServices): Promise<StartupResult> {
  const database = await openDatabase(await services.openSqlConnection());
  return { database, settings: await readSettings(services.keyValueStore) };
}
