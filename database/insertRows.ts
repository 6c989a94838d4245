import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Executor } from './Database';

const ROWS_PER_STATEMENT = 500;

/**
 * Inserts any number of rows; an omitted column is NULL. Each statement binds its rows as one JSON
 * parameter, which avoids building and binding a parameter per value in JavaScript.
 */
export async function insertRows<Table extends SQLiteTable>(
  executor: Executor,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  const columns = getTableColumns(table);
  const propertyNames = Object.keys(columns);
  const columnList = sql.raw(
    Object.values(columns)
      .map((column) => `"${column.name}"`)
      .join(', '),
  );
  const valueList = sql.raw(propertyNames.map((_, columnIndex) => `value ->> ${columnIndex}`).join(', '));

  for (let startIndex = 0; startIndex < rows.length; startIndex += ROWS_PER_STATEMENT) {
    const chunk: Record<string, unknown>[] = rows.slice(startIndex, startIndex + ROWS_PER_STATEMENT);
    const json = JSON.stringify(chunk.map((row) => propertyNames.map((name) => row[name])));
    await executor.run(sql`INSERT INTO ${table} (${columnList}) SELECT ${valueList} FROM json_each(${json})`);
  }
}
