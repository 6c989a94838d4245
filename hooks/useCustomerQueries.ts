import {
  countCustomersByStatus,
  getSectionStartIndexes,
  listCustomers,
  type CustomerCounts,
  type CustomerFilter,
  type CustomerSummary,
  type SectionStartIndexes,
} from '@/database/repositories/customerLists';
import { getCustomerOverview, type CustomerOverview } from '@/database/repositories/customerOverview';
import {
  countCustomerRecords,
  findCustomer,
  findCustomerWithSameName,
  type CustomerRecordCounts,
} from '@/database/repositories/customers';
import type { Customer } from '@/database/schema';
import type { CustomerSort } from '@/domain/customer';

import { useCurrentPeriod } from './useCurrentPeriod';
import {
  useDatabaseQuery,
  useDatabaseSnapshot,
  usePagedQuery,
  type PagedQueryState,
  type QueryState,
} from './useDatabaseQuery';

export function useCustomerListQuery(
  filter: CustomerFilter,
  sort: CustomerSort,
): PagedQueryState<CustomerSummary> {
  return usePagedQuery(['customers', filter, sort], (executor, limit) =>
    listCustomers(executor, filter, sort, limit),
  );
}

export function useSectionStartIndexesQuery(filter: CustomerFilter): QueryState<SectionStartIndexes> {
  return useDatabaseQuery(['customerSections', filter], (executor) =>
    getSectionStartIndexes(executor, filter),
  );
}

export function useCustomerCountsQuery(): QueryState<CustomerCounts> {
  return useDatabaseQuery(['customerCounts'], countCustomersByStatus);
}

export function useCustomerQuery(customerId: string | null): QueryState<Customer | null> {
  return useDatabaseQuery(['customer', customerId], async (executor) =>
    customerId === null ? null : findCustomer(executor, customerId),
  );
}

/** Returns true only once the lookup of this `customerId`, not of a previous one, has found nothing. */
export function useIsCustomerDeleted(customerId: string | null): boolean {
  const missingId = useDatabaseQuery(['missingCustomerId', customerId], async (executor) =>
    customerId !== null && (await findCustomer(executor, customerId)) === null ? customerId : null,
  ).data;
  return customerId !== null && missingId === customerId;
}

export function useCustomerOverviewQuery(customerId: string): QueryState<CustomerOverview | null> {
  const period = useCurrentPeriod();
  return useDatabaseQuery(['customerOverview', customerId, period], (executor) =>
    getCustomerOverview(executor, customerId, period),
  );
}

export function useSameNameCustomerQuery(name: string, excludedId?: string): QueryState<Customer | null> {
  return useDatabaseQuery(['sameNameCustomer', name, excludedId], (executor) =>
    findCustomerWithSameName(executor, name, excludedId),
  );
}

export function useCustomerRecordCountsQuery(customerId: string): QueryState<CustomerRecordCounts> {
  return useDatabaseSnapshot((executor) => countCustomerRecords(executor, customerId));
}
