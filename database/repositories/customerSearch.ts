import { eq, inArray, isNotNull, min, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { findCustomerMatch, type CustomerMatch } from '@/domain/customerMatch';
import { normalizeSearchText } from '@/domain/searchText';

import { containsKey } from '../conditions';
import type { Executor } from '../Database';
import { customers, customFields, customValues, type Customer } from '../schema';
import { matchCustomerName, matchCustomerSearch } from './customerLists';

export interface MatchedCustomer extends Pick<Customer, 'id' | 'name' | 'status' | 'address'> {
  match: CustomerMatch | null;
  /** The label of the first custom field whose value matches. */
  customLabel: string | null;
}

/** Matches rows whose `customerIdColumn` refers to a customer with `searchKey` in its name or kana. */
export function matchLinkedCustomerName(
  executor: Executor,
  customerIdColumn: SQLWrapper,
  searchKey: string,
): SQL {
  const customerIds = executor
    .select({ id: customers.id })
    .from(customers)
    .where(matchCustomerName(searchKey));
  return inArray(customerIdColumn, customerIds);
}

/** Extends the customer list's search to notes and custom values. Matches of the name or kana come first. */
export async function searchCustomers(
  executor: Executor,
  searchText: string,
  limit: number,
): Promise<MatchedCustomer[]> {
  const searchKey = normalizeSearchText(searchText);
  // With a single min(), SQLite reads the other columns from the row that has the minimum.
  const customMatches = executor
    .select({
      customerId: customValues.customerId,
      label: customFields.label,
      value: customValues.value,
      position: min(customFields.position).as('first_position'),
    })
    .from(customValues)
    .innerJoin(customFields, eq(customFields.id, customValues.fieldId))
    .where(containsKey(customValues.searchKey, searchKey))
    .groupBy(customValues.customerId)
    .as('custom_matches');

  const { id, name, status, kana, phone, address, notes } = customers;
  const rows = await executor
    .select({
      id,
      name,
      status,
      kana,
      phone,
      address,
      notes,
      customLabel: customMatches.label,
      customValue: customMatches.value,
    })
    .from(customers)
    .leftJoin(customMatches, eq(customMatches.customerId, id))
    .where(
      or(
        matchCustomerSearch(searchText),
        containsKey(customers.notesKey, searchKey),
        isNotNull(customMatches.value),
      ),
    )
    .orderBy(sql`${matchCustomerName(searchKey)} DESC`, customers.sortKey)
    .limit(limit);
  return rows.map((row) => ({ ...row, match: findCustomerMatch(row, searchText) }));
}
