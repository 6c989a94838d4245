import { and, count, eq, or, sql, type SQL } from 'drizzle-orm';

import type { CustomerSort, CustomerStatus } from '@/domain/customer';
import { getIndexSection, SECTION_KEY_LENGTH, type IndexSection } from '@/domain/customerSortKey';
import { getDialString } from '@/domain/phoneNumber';
import { normalizeSearchText } from '@/domain/searchText';

import { containsKey } from '../conditions';
import type { Executor } from '../Database';
import { customers, type Customer } from '../schema';

export const CUSTOMER_SUMMARY_COLUMNS = {
  id: customers.id,
  name: customers.name,
  status: customers.status,
  phone: customers.phone,
  address: customers.address,
  lastVisitAt: customers.lastVisitAt,
  lastActivityAt: customers.lastActivityAt,
  nextVisitDate: customers.nextVisitDate,
  visitInterval: customers.visitInterval,
  sortKey: customers.sortKey,
};

/** The columns that a customer row shows. */
export type CustomerSummary = Pick<Customer, keyof typeof CUSTOMER_SUMMARY_COLUMNS>;

export type CustomerCounts = Record<CustomerStatus | 'total', number>;

export interface CustomerFilter {
  searchText: string;
  status: CustomerStatus | null;
}

const SORT_ORDERS: Record<CustomerSort, SQL> = {
  kana: sql`${customers.sortKey}`,
  lastVisit: sql`${customers.lastVisitAt} DESC NULLS LAST, ${customers.sortKey}`,
  nextVisit: sql`${customers.nextVisitDate} NULLS LAST, ${customers.sortKey}`,
};

/** Matches customers whose name or kana contains `searchKey`, a result of `normalizeSearchText`. */
export function matchCustomerName(searchKey: string): SQL | undefined {
  return or(containsKey(customers.nameKey, searchKey), containsKey(customers.kanaKey, searchKey));
}

/** Matches name, kana, address and phone digits. A blank `searchText` gives no condition. */
export function matchCustomerSearch(searchText: string): SQL | undefined {
  const searchKey = normalizeSearchText(searchText);
  if (searchKey === '') return undefined;
  const dialString = getDialString(searchText);
  return or(
    matchCustomerName(searchKey),
    containsKey(customers.addressKey, searchKey),
    dialString === null ? undefined : containsKey(sql`replace(${customers.phone}, '-', '')`, dialString),
  );
}

function matchCustomerFilter({ searchText, status }: CustomerFilter): SQL | undefined {
  return and(matchCustomerSearch(searchText), status === null ? undefined : eq(customers.status, status));
}

export function listCustomers(
  executor: Executor,
  filter: CustomerFilter,
  sort: CustomerSort,
  limit: number,
): Promise<CustomerSummary[]> {
  return executor
    .select(CUSTOMER_SUMMARY_COLUMNS)
    .from(customers)
    .where(matchCustomerFilter(filter))
    .orderBy(SORT_ORDERS[sort])
    .limit(limit);
}

export type SectionStartIndexes = Partial<Record<IndexSection, number>>;

/** Returns the row index at which each non-empty section starts in kana order. */
export async function getSectionStartIndexes(
  executor: Executor,
  filter: CustomerFilter,
): Promise<SectionStartIndexes> {
  const keyPrefix = sql<string>`substr(${customers.sortKey}, 1, ${sql.raw(String(SECTION_KEY_LENGTH))})`;
  const groups = await executor
    .select({ keyPrefix, rowCount: count() })
    .from(customers)
    .where(matchCustomerFilter(filter))
    .groupBy(keyPrefix)
    .orderBy(keyPrefix);

  const startIndexes: SectionStartIndexes = {};
  let rowIndex = 0;
  for (const group of groups) {
    startIndexes[getIndexSection(group.keyPrefix)] ??= rowIndex;
    rowIndex += group.rowCount;
  }
  return startIndexes;
}

export async function countCustomersByStatus(executor: Executor): Promise<CustomerCounts> {
  const groups = await executor
    .select({ status: customers.status, rowCount: count() })
    .from(customers)
    .groupBy(customers.status);
  const counts: CustomerCounts = { total: 0, ongoing: 0, prospect: 0, suspended: 0 };
  for (const { status, rowCount } of groups) {
    counts[status] = rowCount;
    counts.total += rowCount;
  }
  return counts;
}
