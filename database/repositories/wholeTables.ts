import { getTableName, sql, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Executor } from '../Database';
import { undoRows } from '../schema';
import type { SqlValue } from '../SqlConnection';

const ROWS_PER_PAGE = 1000;

interface TableSelection {
  table: SQLiteTable;
  columns: { name: string }[];
}

type PageProcessor = (rows: SqlValue[][]) => Promise<void>;
export type PageReader = typeof readTablePages;

/** Returns the row count of each of `tables`, in order. */
export function countTableRows(executor: Executor, tables: SQLiteTable[]): Promise<number[]> {
  const counts = tables.map((table) => sql`(SELECT count(*) FROM ${table})`);
  return executor.get<number[]>(sql`SELECT ${sql.join(counts, sql`, `)}`);
}

export async function hasAnyRow(executor: Executor, tables: SQLiteTable[]): Promise<boolean> {
  const conditions = tables.map((table) => sql`EXISTS (SELECT 1 FROM ${table})`);
  const [result] = await executor.get<[number]>(sql`SELECT ${sql.join(conditions, sql` OR `)}`);
  return result === 1;
}

function buildRowJson({ columns }: TableSelection): SQL {
  const columnNames = columns.map(({ name }) => sql.identifier(name));
  return sql`json_array(${sql.join(columnNames, sql`, `)})`;
}

// A page crosses from native code as one JSON string, which avoids converting and mapping each value.
async function readPages(executor: Executor, rowQuery: SQL, processPage: PageProcessor): Promise<void> {
  let previousRowId = 0;
  let rows: SqlValue[][];
  do {
    const [rowsJson, lastRowId] = await executor.get<[string | null, number]>(sql`
      SELECT group_concat(row_json), max(row_id) FROM
        (SELECT * FROM (${rowQuery}) WHERE row_id > ${previousRowId} ORDER BY row_id LIMIT ${ROWS_PER_PAGE})`);
    if (rowsJson === null) return;
    rows = JSON.parse(`[${rowsJson}]`);
    previousRowId = lastRowId;
    await processPage(rows);
  } while (rows.length === ROWS_PER_PAGE);
}

/** Passes the selected values of all rows to `processPage`, in insertion order. */
export function readTablePages(
  executor: Executor,
  selection: TableSelection,
  processPage: PageProcessor,
): Promise<void> {
  const rowQuery = sql`SELECT rowid AS row_id, ${buildRowJson(selection)} AS row_json FROM ${selection.table}`;
  return readPages(executor, rowQuery, processPage);
}

export async function copyToUndoRows(executor: Executor, selection: TableSelection): Promise<void> {
  await executor.run(sql`
    INSERT INTO ${undoRows} (table_name, row_json)
    SELECT ${getTableName(selection.table)}, ${buildRowJson(selection)} FROM ${selection.table} ORDER BY rowid`);
}

/** Like `readTablePages`, for the rows that `copyToUndoRows` has copied. */
export function readUndoPages(
  executor: Executor,
  { table }: TableSelection,
  processPage: PageProcessor,
): Promise<void> {
  const rowQuery = sql`SELECT rowid AS row_id, row_json FROM ${undoRows} WHERE table_name = ${getTableName(table)}`;
  return readPages(executor, rowQuery, processPage);
}
