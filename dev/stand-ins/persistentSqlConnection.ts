import type { SqlConnection } from '@/database/SqlConnection';
import { get, set } from 'idb-keyval';

import { openMemorySqlConnection } from './memorySqlConnection';

const DATABASE_KEY = 'database';

/** Statements that match the regular expression in `sessionStorage.sqlFault` fail, to preview error states. */
function throwIfFaultInjected(sql: string): void {
  const pattern = sessionStorage.getItem('sqlFault');
  if (pattern !== null && new RegExp(pattern, 'i').test(sql)) {
    throw new Error(`sqlFault ${pattern} matched the statement`);
  }
}

/** Opens an in-memory database that is copied to IndexedDB on every commit. `isNew` means that none was stored. */
export async function openPersistentSqlConnection(): Promise<{ connection: SqlConnection; isNew: boolean }> {
  // Chromium limits an IndexedDB value to 127 MB unless it is a Blob.
  const storedFile = await get<Blob>(DATABASE_KEY);
  const storedBytes = storedFile && new Uint8Array(await storedFile.arrayBuffer());
  const memoryConnection = await openMemorySqlConnection(storedBytes);

  const connection: SqlConnection = {
    async executeScript(sql) {
      throwIfFaultInjected(sql);
      await memoryConnection.executeScript(sql);
      if (sql === 'COMMIT') await set(DATABASE_KEY, new Blob([memoryConnection.exportBytes()]));
    },
    async executeQuery(sql, parameters) {
      throwIfFaultInjected(sql);
      return memoryConnection.executeQuery(sql, parameters);
    },
  };
  return { connection, isNew: storedBytes === undefined };
}
