import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { addIsoDays, getDayStart, type IsoDate } from '@/utils/isoDate';

/** Matches rows whose `keyColumn` contains `searchKey`, a result of `normalizeSearchText`. `%` and `_` are literal. */
export function containsKey(keyColumn: SQLWrapper, searchKey: string): SQL {
  return sql`instr(${keyColumn}, ${searchKey}) > 0`;
}

/** Matches rows whose `dateTimeColumn` falls on the local days from `startDate` through `endDate`. */
export function isWithinDates(dateTimeColumn: SQLWrapper, startDate: IsoDate, endDate = startDate): SQL {
  return sql`(${dateTimeColumn} >= ${getDayStart(startDate)} AND ${dateTimeColumn} < ${getDayStart(addIsoDays(endDate, 1))})`;
}
