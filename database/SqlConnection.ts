export type SqlValue = string | number | null;

/** One SQLite connection. `Database` serializes all calls to it. */
export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement and returns its rows, each as an array in column order. */
  executeQuery(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
}
