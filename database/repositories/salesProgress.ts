import { and, sql } from 'drizzle-orm';

import { getPreviousYearPeriod, type SalesPeriod } from '@/domain/salesPeriod';
import {
  calculateTargetProgress,
  EMPTY_SALES_TOTALS,
  type SalesTotals,
  type TargetProgress,
} from '@/domain/salesProgress';
import type { IsoDate } from '@/utils/isoDate';

import type { Executor } from '../Database';
import { orders } from '../schema';
import { countCustomersWithoutSales } from './customerSales';
import { matchOrdersInPeriod, matchOrdersOfCustomer, NET_SALES } from './netSales';
import { findSalesTarget } from './salesTargets';

export interface SalesSummary extends SalesTotals, TargetProgress {
  period: SalesPeriod;
}

export interface DailySales extends SalesTotals {
  date: IsoDate;
}

export interface SalesProgress {
  summary: SalesSummary;
  previousYear: { period: SalesPeriod; netSales: number };
  dailySales: DailySales[];
  customerWithoutSalesCount: number;
}

const TOTAL_COLUMNS = {
  saleCount: sql<number>`count(*) FILTER (WHERE ${orders.kind} = 'sale')`,
  returnCount: sql<number>`count(*) FILTER (WHERE ${orders.kind} = 'return')`,
  returnAmount: sql<number>`coalesce(sum(${orders.total}) FILTER (WHERE ${orders.kind} = 'return'), 0)`,
  netSales: NET_SALES,
};

async function getSalesTotals(executor: Executor, period: SalesPeriod): Promise<SalesTotals> {
  const totals = await executor.select(TOTAL_COLUMNS).from(orders).where(matchOrdersInPeriod(period)).get();
  return totals ?? EMPTY_SALES_TOTALS;
}

/** Returns the results of `period` against its target, counting the orders dated up to `throughDate`. */
export async function getSalesSummary(
  executor: Executor,
  period: SalesPeriod,
  throughDate: IsoDate = period.endDate,
): Promise<SalesSummary> {
  const totals = await getSalesTotals(executor, { startDate: period.startDate, endDate: throughDate });
  const target = await findSalesTarget(executor, period);
  return { period, ...totals, ...calculateTargetProgress(totals.netSales, target) };
}

/** Returns one row for each day that has an order, oldest first, including a day that nets to zero. */
export function listDailySales(
  executor: Executor,
  period: SalesPeriod,
  customerId?: string,
): Promise<DailySales[]> {
  return executor
    .select({ date: orders.date, ...TOTAL_COLUMNS })
    .from(orders)
    .where(and(matchOrdersInPeriod(period), matchOrdersOfCustomer(customerId)))
    .groupBy(orders.date)
    .orderBy(orders.date);
}

export async function getSalesProgress(executor: Executor, period: SalesPeriod): Promise<SalesProgress> {
  const previousYearPeriod = getPreviousYearPeriod(period);
  const { netSales } = await getSalesTotals(executor, previousYearPeriod);
  return {
    summary: await getSalesSummary(executor, period),
    previousYear: { period: previousYearPeriod, netSales },
    dailySales: await listDailySales(executor, period),
    customerWithoutSalesCount: await countCustomersWithoutSales(executor, period),
  };
}
