import type { SqlConnection, SqlValue } from '@/database/SqlConnection';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

export interface MemorySqlConnection extends SqlConnection {
  /** Returns the database file. It must not be called inside a transaction. */
  exportBytes(): Uint8Array<ArrayBuffer>;
}

/** Opens an in-memory SQLite database, optionally from the `bytes` of a database file. */
export async function openMemorySqlConnection(bytes?: Uint8Array): Promise<MemorySqlConnection> {
  const { Database } = await initSqlJs();
  const database = new Database(bytes);

  return {
    async executeScript(sql) {
      database.run(sql);
    },
    async executeQuery(sql, parameters) {
      return (database.exec(sql, parameters)[0]?.values ?? []) as SqlValue[][];
    },
    exportBytes() {
      const exportedBytes = new Uint8Array(database.export());
      // export() reopens the database, which resets the pragmas.
      database.run('PRAGMA foreign_keys = ON');
      return exportedBytes;
    },
  };
}
