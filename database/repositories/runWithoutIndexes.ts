import { getTableName, sql } from 'drizzle-orm';

import type { Executor } from '../Database';
import { activities, orderLines, orders } from '../schema';

const LARGE_TABLE_NAMES = [activities, orders, orderLines].map((table) => getTableName(table));

/**
 * Runs `writeRows` without the secondary indexes and triggers of the largest tables, because building an index
 * once is much faster than updating it per row. It must run in a transaction, whose rollback restores them.
 */
export async function runWithoutIndexes(executor: Executor, writeRows: () => Promise<void>): Promise<void> {
  // The index of a primary key has no `sql`.
  const schemaObjects = await executor.values<[type: string, name: string, createSql: string]>(sql`
    SELECT type, name, sql FROM sqlite_schema
    WHERE type IN ('index', 'trigger') AND sql IS NOT NULL AND tbl_name IN ${LARGE_TABLE_NAMES}`);

  for (const [type, name] of schemaObjects) await executor.run(sql.raw(`DROP ${type} "${name}"`));
  await writeRows();
  for (const [, , createSql] of schemaObjects) await executor.run(sql.raw(createSql));

  // Updating one activity per customer fires the trigger that derives the customer's last visit and activity.
  await executor.run(sql`
    UPDATE ${activities} SET type = type
    WHERE rowid IN (SELECT max(rowid) FROM ${activities} GROUP BY customer_id)`);
}
