import { useSettings } from '@/contexts/SettingsContext';
import { useToday } from '@/contexts/TodayContext';
import type { CustomerSummary } from '@/database/repositories/customerLists';
import {
  getFollowUpOverview,
  listCustomersNeedingAction,
  type FollowUpOverview,
} from '@/database/repositories/followUps';

import { useDatabaseQuery, usePagedQuery, type PagedQueryState, type QueryState } from './useDatabaseQuery';

export function useFollowUpOverviewQuery(): QueryState<FollowUpOverview> {
  const today = useToday();
  const { inactivityDays } = useSettings().settings;
  return useDatabaseQuery(['followUpOverview', today, inactivityDays], (executor) =>
    getFollowUpOverview(executor, today, inactivityDays),
  );
}

export function useNeedsActionQuery(): PagedQueryState<CustomerSummary> {
  const today = useToday();
  const { inactivityDays } = useSettings().settings;
  return usePagedQuery(['needsAction', today, inactivityDays], (executor, limit) =>
    listCustomersNeedingAction(executor, today, inactivityDays, limit),
  );
}
