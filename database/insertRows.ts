import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Executor } from './Database';

const ROWS_PER_STATEMENT = 1000;

interface InsertOptions {
  /** When a row's key already exists, these columns of the stored row are updated and the insert is skipped. */
  updateOnConflict?: SQLiteColumn[];
}

/**
 * Inserts any number of rows; an omitted column is NULL. Each statement binds its rows as one JSON
 * parameter, which avoids building and binding a parameter per value in JavaScript.
 */
export async function insertRows<Table extends SQLiteTable>(
  executor: Executor,
  table: Table,
  rows: Table['$inferInsert'][],
  { updateOnConflict }: InsertOptions = {},
): Promise<void> {
  const columns = getTableColumns(table);
  const propertyNames = Object.keys(columns);
  const columnNames = Object.values(columns).map(({ name }) => `"${name}"`);
  const jsonValues = propertyNames.map((_, columnIndex) => `value ->> ${columnIndex}`);
  const selection = sql.raw(`(${columnNames.join(', ')}) SELECT ${jsonValues.join(', ')}`);

  // Without a WHERE clause, SQLite would parse ON as the start of a join condition.
  const assignments = updateOnConflict?.map(({ name }) => `"${name}" = excluded."${name}"`);
  const conflictClause = sql.raw(
    assignments ? `WHERE true ON CONFLICT DO UPDATE SET ${assignments.join(', ')}` : '',
  );

  for (let startIndex = 0; startIndex < rows.length; startIndex += ROWS_PER_STATEMENT) {
    const chunk: Record<string, unknown>[] = rows.slice(startIndex, startIndex + ROWS_PER_STATEMENT);
    const json = JSON.stringify(chunk.map((row) => propertyNames.map((name) => row[name])));
    await executor.run(sql`INSERT INTO ${table} ${selection} FROM json_each(${json}) ${conflictClause}`);
  }
}
