import { and, countDistinct, eq, gte, lt, sql, type SQL } from 'drizzle-orm';

import { PAGE_SIZE } from '@/constants/limits';
import { addIsoDays, getDayStart, type IsoDate, type IsoDateTime } from '@/utils/isoDate';

import { isWithinDates } from '../conditions';
import type { Executor } from '../Database';
import { activities, customers, tasks } from '../schema';
import { CUSTOMER_SUMMARY_COLUMNS, type CustomerSummary } from './customerLists';
import { listPlannedCustomers } from './followUps';
import { IS_ACTIVE_TASK, listTasks, type TaskSummary } from './taskLists';

// A backlog starts with few rows, so that the sections after it stay within reach.
const OVERDUE_PREVIEW_COUNT = 5;

export const INITIAL_SCHEDULE_LIMITS = {
  plannedCustomers: PAGE_SIZE,
  overdueCustomers: OVERDUE_PREVIEW_COUNT,
  dueTasks: PAGE_SIZE,
  overdueTasks: OVERDUE_PREVIEW_COUNT,
  visitedCustomers: PAGE_SIZE,
};

/** The maximum row count of each section. */
export type ScheduleLimits = typeof INITIAL_SCHEDULE_LIMITS;
export type ScheduleSectionName = keyof ScheduleLimits;

interface SchedulePage<Row> {
  totalCount: number;
  rows: Row[];
}

export interface VisitedCustomer extends CustomerSummary {
  /** The day's first visit. */
  visitedAt: IsoDateTime;
}

/** The overdue sections are empty unless `date` is today. */
export interface Schedule {
  date: IsoDate;
  plannedCustomers: SchedulePage<CustomerSummary>;
  overdueCustomers: SchedulePage<CustomerSummary>;
  dueTasks: SchedulePage<TaskSummary>;
  overdueTasks: SchedulePage<TaskSummary>;
  visitedCustomers: SchedulePage<VisitedCustomer>;
}

export interface DayVisitCounts {
  date: IsoDate;
  plannedCount: number;
  visitedCount: number;
}

const IS_VISIT = eq(activities.type, 'visit');
const EMPTY_PAGE: SchedulePage<never> = { totalCount: 0, rows: [] };

async function getCustomerPage(
  executor: Executor,
  condition: SQL,
  limit: number,
): Promise<SchedulePage<CustomerSummary>> {
  return {
    totalCount: await executor.$count(customers, condition),
    rows: await listPlannedCustomers(executor, condition, limit),
  };
}

async function getTaskPage(
  executor: Executor,
  dueCondition: SQL,
  limit: number,
): Promise<SchedulePage<TaskSummary>> {
  const condition = and(IS_ACTIVE_TASK, dueCondition);
  return {
    totalCount: await executor.$count(tasks, condition),
    rows: await listTasks(executor, condition, limit),
  };
}

function matchVisitsOn(date: IsoDate): SQL | undefined {
  return and(isWithinDates(activities.occurredAt, date), IS_VISIT);
}

async function countVisitedCustomers(executor: Executor, date: IsoDate): Promise<number> {
  const row = await executor
    .select({ customerCount: countDistinct(activities.customerId) })
    .from(activities)
    .where(matchVisitsOn(date))
    .get();
  return row?.customerCount ?? 0;
}

function listVisitedCustomers(executor: Executor, date: IsoDate, limit: number): Promise<VisitedCustomer[]> {
  const visitedAt = sql<IsoDateTime>`min(${activities.occurredAt})`;
  return executor
    .select({ ...CUSTOMER_SUMMARY_COLUMNS, visitedAt })
    .from(activities)
    .innerJoin(customers, eq(customers.id, activities.customerId))
    .where(matchVisitsOn(date))
    .groupBy(customers.id)
    .orderBy(visitedAt)
    .limit(limit);
}

export async function getSchedule(
  executor: Executor,
  date: IsoDate,
  today: IsoDate,
  limits: ScheduleLimits,
): Promise<Schedule> {
  const isToday = date === today;
  return {
    date,
    plannedCustomers: await getCustomerPage(
      executor,
      eq(customers.nextVisitDate, date),
      limits.plannedCustomers,
    ),
    overdueCustomers: isToday
      ? await getCustomerPage(executor, lt(customers.nextVisitDate, date), limits.overdueCustomers)
      : EMPTY_PAGE,
    dueTasks: await getTaskPage(executor, isWithinDates(tasks.dueAt, date), limits.dueTasks),
    overdueTasks: isToday
      ? await getTaskPage(executor, lt(tasks.dueAt, getDayStart(date)), limits.overdueTasks)
      : EMPTY_PAGE,
    visitedCustomers: {
      totalCount: await countVisitedCustomers(executor, date),
      rows: await listVisitedCustomers(executor, date, limits.visitedCustomers),
    },
  };
}

/** Returns how many customers are planned and how many were visited on each of `dates`. */
export function listDayVisitCounts(executor: Executor, dates: IsoDate[]): Promise<DayVisitCounts[]> {
  const dayBounds = dates.map((date) => ({
    date,
    start: getDayStart(date),
    end: getDayStart(addIsoDays(date, 1)),
  }));
  const date = sql<IsoDate>`day.value ->> 'date'`;
  const visitedCount = executor
    .select({ value: countDistinct(activities.customerId) })
    .from(activities)
    .where(
      and(
        IS_VISIT,
        gte(activities.occurredAt, sql`day.value ->> 'start'`),
        lt(activities.occurredAt, sql`day.value ->> 'end'`),
      ),
    );
  return executor
    .select({
      date,
      plannedCount: executor.$count(customers, eq(customers.nextVisitDate, date)),
      visitedCount: sql<number>`${visitedCount}`,
    })
    .from(sql`json_each(${JSON.stringify(dayBounds)}) AS day`);
}
