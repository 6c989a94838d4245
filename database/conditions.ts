import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** Matches rows whose `keyColumn` contains `searchKey`, a result of `normalizeSearchText`. `%` and `_` are literal. */
export function containsKey(keyColumn: SQLWrapper, searchKey: string): SQL {
  return sql`instr(${keyColumn}, ${searchKey}) > 0`;
}
