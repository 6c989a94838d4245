import {
  findPreviousNote,
  listCustomerActivities,
  searchActivities,
  type ActivitySummary,
  type PreviousNoteRequest,
} from '@/database/repositories/activityLists';

import { useDatabaseQuery, usePagedQuery, type PagedQueryState, type QueryState } from './useDatabaseQuery';

export function useCustomerActivitiesQuery(customerId: string): PagedQueryState<ActivitySummary> {
  return usePagedQuery(['customerActivities', customerId], (executor, limit) =>
    listCustomerActivities(executor, customerId, limit),
  );
}

export function useActivitySearchQuery(searchText: string): PagedQueryState<ActivitySummary> {
  return usePagedQuery(['activitySearch', searchText], (executor, limit) =>
    searchActivities(executor, searchText, limit),
  );
}

export function usePreviousNoteQuery(request: PreviousNoteRequest | null): QueryState<string | null> {
  return useDatabaseQuery(
    ['previousNote', request],
    async (executor) => request && findPreviousNote(executor, request),
  );
}
