import { and, eq, gte, lt } from 'drizzle-orm';

import { addIsoDays, getDayStart, toIsoDate, type IsoDate } from '@/utils/isoDate';

import type { Executor } from '../Database';
import { tasks } from '../schema';
import { countTasksByGroup, DEFAULT_TASK_FILTER } from './taskLists';

const HISTORY_DAY_COUNT = 30;

export interface DailyCompletionCount {
  date: IsoDate;
  count: number;
}

/** Completions include archived tasks. The open and overdue counts exclude them. */
export interface TaskStatistics {
  openCount: number;
  overdueCount: number;
  completedCount: number;
  last7DaysCount: number;
  last30DaysCount: number;
  /** The 30 days that end today, oldest first. */
  dailyCounts: DailyCompletionCount[];
}

async function countDailyCompletions(executor: Executor, today: IsoDate): Promise<DailyCompletionCount[]> {
  const startDate = addIsoDays(today, 1 - HISTORY_DAY_COUNT);
  const rows = await executor
    .select({ completedAt: tasks.completedAt })
    .from(tasks)
    .where(
      and(
        gte(tasks.completedAt, getDayStart(startDate)),
        lt(tasks.completedAt, getDayStart(addIsoDays(today, 1))),
      ),
    );
  const completionDates = rows.map(({ completedAt }) => completedAt && toIsoDate(completedAt));

  return Array.from({ length: HISTORY_DAY_COUNT }, (_, dayIndex) => {
    const date = addIsoDays(startDate, dayIndex);
    return { date, count: completionDates.filter((completionDate) => completionDate === date).length };
  });
}

function sumCounts(dailyCounts: DailyCompletionCount[]): number {
  return dailyCounts.reduce((total, { count }) => total + count, 0);
}

export async function getTaskStatistics(executor: Executor, today: IsoDate): Promise<TaskStatistics> {
  const groupCounts = await countTasksByGroup(executor, DEFAULT_TASK_FILTER, today);
  const dailyCounts = await countDailyCompletions(executor, today);
  return {
    openCount: groupCounts.open,
    overdueCount: groupCounts.overdue,
    completedCount: await executor.$count(tasks, eq(tasks.done, true)),
    last7DaysCount: sumCounts(dailyCounts.slice(-7)),
    last30DaysCount: sumCounts(dailyCounts),
    dailyCounts,
  };
}
