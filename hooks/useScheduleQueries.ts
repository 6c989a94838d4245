import { useToday } from '@/contexts/TodayContext';
import type { ActionRunSummary } from '@/database/repositories/actionRunLists';
import {
  getSchedule,
  listDayVisitCounts,
  type DayVisitCounts,
  type Schedule,
  type ScheduleLimits,
} from '@/database/repositories/schedule';
import type { IsoDate } from '@/utils/isoDate';

import { combineListQueries, type CombinedListQuery } from './combineListQueries';
import { useUnfinishedRunsQuery } from './useActionListQueries';
import { useDatabaseQuery, type QueryState } from './useDatabaseQuery';

export interface ScheduleData {
  schedule: Schedule;
  unfinishedRuns: ActionRunSummary[];
}

export function useScheduleQuery(date: IsoDate, limits: ScheduleLimits): CombinedListQuery<ScheduleData> {
  const today = useToday();
  return combineListQueries<ScheduleData>({
    schedule: useDatabaseQuery(['schedule', date, today, limits], (executor) =>
      getSchedule(executor, date, today, limits),
    ),
    unfinishedRuns: useUnfinishedRunsQuery(),
  });
}

export function useDayVisitCountsQuery(dates: IsoDate[]): QueryState<DayVisitCounts[]> {
  return useDatabaseQuery(['dayVisitCounts', dates], (executor) => listDayVisitCounts(executor, dates));
}
