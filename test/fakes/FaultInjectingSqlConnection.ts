import type { SqlConnection, SqlValue } from '@/database/SqlConnection';

export class FaultInjectingSqlConnection implements SqlConnection {
  /** Statements that match fail without reaching the database. */
  failingSqlPattern: RegExp | null = null;

  constructor(private readonly connection: SqlConnection) {}

  async executeScript(sql: string): Promise<void> {
    this.throwIfFailing(sql);
    return this.connection.executeScript(sql);
  }

  async executeQuery(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]> {
    this.throwIfFailing(sql);
    return this.connection.executeQuery(sql, parameters);
  }

  private throwIfFailing(sql: string): void {
    if (this.failingSqlPattern?.test(sql)) {
      throw new Error(`failingSqlPattern ${this.failingSqlPattern} matched the statement`);
    }
  }
}
