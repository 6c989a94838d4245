import type { SqlConnection } from '../SqlConnection';
import { runInTransaction } from '../transaction';
import { CUSTOMER_TABLES_SQL } from './version1/customers';
import { LIBRARY_TABLES_SQL } from './version1/library';
import { ORDER_TABLES_SQL } from './version1/orders';
import { RESTORE_TABLES_SQL } from './version1/restore';
import { TASK_TABLES_SQL } from './version1/tasks';

/** The script at index N upgrades `user_version` N to N + 1. Released scripts never change. */
export const MIGRATIONS: readonly string[] = [
  CUSTOMER_TABLES_SQL + ORDER_TABLES_SQL + TASK_TABLES_SQL + LIBRARY_TABLES_SQL + RESTORE_TABLES_SQL,
];

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`database user_version is ${storedVersion}, but this release supports at most ${supportedVersion}`);
  }
}

/** Applies each pending script of `migrations` in its own transaction. */
export async function migrateDatabase(connection: SqlConnection, migrations = MIGRATIONS): Promise<void> {
  const versionRows = await connection.executeQuery('PRAGMA user_version', []);
  const storedVersion = Number(versionRows[0]?.[0]);
  if (storedVersion > migrations.length) throw new NewerDatabaseError(storedVersion, migrations.length);

  for (const [version, script] of migrations.entries()) {
    if (version < storedVersion) continue;
    await runInTransaction(connection, async () => {
      await connection.executeScript(script);
      await connection.executeScript(`PRAGMA user_version = ${version + 1}`);
    });
  }
}
