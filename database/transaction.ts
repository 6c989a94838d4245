import type { SqlConnection } from './SqlConnection';

/** Runs `operation` in a transaction. The caller must have exclusive use of `connection`. */
export async function runInTransaction<Result>(
  connection: SqlConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await operation();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After errors such as SQLITE_FULL, SQLite has already rolled back and ROLLBACK fails too.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
