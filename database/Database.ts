import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { migrateDatabase } from './migrations/migrateDatabase';
import type { SqlConnection, SqlValue } from './SqlConnection';
import { runInTransaction } from './transaction';

/** The query builder that repository functions receive. It is valid only inside the callback that received it. */
export type Executor = Omit<SqliteRemoteDatabase, 'transaction' | 'batch'>;

/** The non-deterministic inputs of a write. */
export interface WriteContext {
  now: Date;
  generateId(): string;
}

/** The signature of a repository function that changes data. */
export type Write<Input, Result> = (
  executor: Executor,
  input: Input,
  context: WriteContext,
) => Promise<Result>;

type Operation<Result> = (executor: Executor) => Promise<Result>;

/** Each operation holds one mutex until it settles, so calling `Database` inside an operation deadlocks. */
export interface Database {
  /** Runs `operation` with no write between its queries. Rejects without running it if `signal` aborted while it was queued. */
  runRead<Result>(operation: Operation<Result>, signal?: AbortSignal): Promise<Result>;
  /** Commits if `operation` resolves and rolls back if it rejects. */
  runTransaction<Result>(operation: Operation<Result>): Promise<Result>;
  /** Calls `listener` after every commit. Returns the function that unsubscribes. */
  subscribeToCommits(listener: () => void): () => void;
}

function createExecutor(connection: SqlConnection): Executor {
  return drizzle(async (sql, parameters, method) => {
    const rows = await connection.executeQuery(sql, parameters);
    // For `get`, sqlite-proxy expects the first row itself, or undefined when there is none.
    return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
  });
}

/** Configures and migrates `connection`. On failure it rejects and leaves the stored data unchanged. */
export async function openDatabase(connection: SqlConnection): Promise<Database> {
  await connection.executeScript(`
    PRAGMA busy_timeout = 5000;
    PRAGMA journal_mode = WAL;
    PRAGMA synchronous = FULL;
    PRAGMA foreign_keys = ON;
    PRAGMA temp_store = MEMORY;
    PRAGMA cache_size = -32000;
  `);
  await migrateDatabase(connection);

  const executor = createExecutor(connection);
  const mutex = new Mutex();
  const commitListeners = new Set<() => void>();

  return {
    runRead(operation, signal) {
      return mutex.runExclusive(() => {
        if (signal?.aborted) throw new Error('signal was aborted before the read started');
        return operation(executor);
      });
    },
    async runTransaction(operation) {
      const result = await mutex.runExclusive(() => runInTransaction(connection, () => operation(executor)));
      commitListeners.forEach((listener) => listener());
      return result;
    },
    subscribeToCommits(listener) {
      commitListeners.add(listener);
      return () => commitListeners.delete(listener);
    },
  };
}
