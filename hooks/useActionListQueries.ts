import {
  listCustomerRuns,
  listFinishedRuns,
  listUnfinishedRuns,
  type ActionRunSummary,
  type CustomerRunSummary,
} from '@/database/repositories/actionRunLists';
import { findActionRun, type ActionRunDetail } from '@/database/repositories/actionRuns';
import {
  getCustomerNames,
  listActionTemplates,
  type ActionTemplateSummary,
} from '@/database/repositories/actionTemplates';

import { useDatabaseQuery, usePagedQuery, type PagedQueryState, type QueryState } from './useDatabaseQuery';

export function useActionTemplatesQuery(customerId?: string): QueryState<ActionTemplateSummary[]> {
  return useDatabaseQuery(['actionTemplates', customerId], (executor) =>
    listActionTemplates(executor, customerId),
  );
}

export function useUnfinishedRunsQuery(): PagedQueryState<ActionRunSummary> {
  return usePagedQuery(['unfinishedRuns'], listUnfinishedRuns);
}

export function useFinishedRunsQuery(): PagedQueryState<ActionRunSummary> {
  return usePagedQuery(['finishedRuns'], listFinishedRuns);
}

export function useCustomerRunsQuery(customerId: string): PagedQueryState<CustomerRunSummary> {
  return usePagedQuery(['customerRuns', customerId], (executor, limit) =>
    listCustomerRuns(executor, customerId, limit),
  );
}

export function useActionRunQuery(runId: string): QueryState<ActionRunDetail | null> {
  return useDatabaseQuery(['actionRun', runId], (executor) => findActionRun(executor, runId));
}

export function useCustomerNamesQuery(customerIds: string[]): QueryState<Map<string, string>> {
  // With a sorted key, reordering needs no read.
  const sortedIds = [...customerIds].sort();
  return useDatabaseQuery(['customerNames', sortedIds], (executor) => getCustomerNames(executor, sortedIds));
}
