import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '@/database/SqlConnection';

const DATABASE_NAME = 'meguri.db';

export async function openDeviceSqlConnection(): Promise<SqlConnection> {
  // Startup can run twice in one process. Android closes a shared connection when its first handle is collected.
  const database = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
  return {
    executeScript: (sql) => database.execAsync(sql),
    async executeQuery(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        // After a failed statement finalizeAsync rejects too, which would replace the original error.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
  };
}
