import { and, eq, gt, gte, inArray, min } from 'drizzle-orm';

import { getSalesPeriod } from '@/domain/salesPeriod';
import { EMPTY_SALES_TOTALS, type SalesTotals } from '@/domain/salesProgress';
import type { IsoDate } from '@/utils/isoDate';

import { isWithinDates } from '../conditions';
import type { Executor } from '../Database';
import { customers, reportComments, tasks } from '../schema';
import { listActivitiesInPeriod, type ActivitySummary } from './activityLists';
import { listPlannedCustomers, type CustomerPreview } from './followUps';
import { listDayOrders, type OrderSummary } from './orderLists';
import { getSalesSummary, listDailySales, type SalesSummary } from './salesProgress';
import { listTasks, type TaskSummary } from './taskLists';

const MAX_NEXT_VISIT_COUNT = 20;

export interface NextVisits extends CustomerPreview {
  date: IsoDate;
}

export interface DailyReport {
  date: IsoDate;
  activities: ActivitySummary[];
  orders: OrderSummary[];
  daySales: SalesTotals;
  completedTasks: TaskSummary[];
  /** The period that contains `date`, counted through `date`. */
  periodSales: SalesSummary;
  /** The first day after `date` that has a planned visit and has not passed. */
  nextVisits: NextVisits | null;
}

export interface DailyReportRequest {
  date: IsoDate;
  today: IsoDate;
  closingDay: number;
}

export type CommentsByDate = Record<IsoDate, string>;

/** Oldest first, including archived tasks. */
async function listTasksCompletedOn(executor: Executor, date: IsoDate): Promise<TaskSummary[]> {
  const condition = and(
    // Listing both values lets SQLite use `tasks_by_completion`, whose first column is `archived`.
    inArray(tasks.archived, [false, true]),
    eq(tasks.done, true),
    isWithinDates(tasks.completedAt, date),
  );
  const rows = await listTasks(executor, condition, Number.MAX_SAFE_INTEGER, 'latestCompletion');
  return rows.reverse();
}

async function findNextVisits(executor: Executor, date: IsoDate, today: IsoDate): Promise<NextVisits | null> {
  const earliestPlan = await executor
    .select({ date: min(customers.nextVisitDate) })
    .from(customers)
    .where(and(gt(customers.nextVisitDate, date), gte(customers.nextVisitDate, today)))
    .get();
  if (!earliestPlan?.date) return null;

  const condition = eq(customers.nextVisitDate, earliestPlan.date);
  return {
    date: earliestPlan.date,
    totalCount: await executor.$count(customers, condition),
    customers: await listPlannedCustomers(executor, condition, MAX_NEXT_VISIT_COUNT),
  };
}

export async function getDailyReport(
  executor: Executor,
  { date, today, closingDay }: DailyReportRequest,
): Promise<DailyReport> {
  const day = { startDate: date, endDate: date };
  const [daySales = EMPTY_SALES_TOTALS] = await listDailySales(executor, day);
  return {
    date,
    daySales,
    activities: await listActivitiesInPeriod(executor, day),
    orders: await listDayOrders(executor, { date }),
    completedTasks: await listTasksCompletedOn(executor, date),
    periodSales: await getSalesSummary(executor, getSalesPeriod(date, closingDay), date),
    nextVisits: await findNextVisits(executor, date, today),
  };
}

/** Returns an empty string for a day without a comment. */
export async function getReportComment(executor: Executor, date: IsoDate): Promise<string> {
  const row = await executor.select().from(reportComments).where(eq(reportComments.date, date)).get();
  return row?.comment ?? '';
}

/** An empty comment deletes the row of its date. */
export async function saveReportComments(executor: Executor, comments: CommentsByDate): Promise<void> {
  for (const [date, comment] of Object.entries(comments)) {
    await executor.delete(reportComments).where(eq(reportComments.date, date));
    if (comment !== '') await executor.insert(reportComments).values({ date, comment });
  }
}
