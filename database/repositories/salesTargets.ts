import { between, desc, lt, type SQL } from 'drizzle-orm';

import { getTargetStartRange, type SalesPeriod } from '@/domain/salesPeriod';

import type { Executor } from '../Database';
import { salesTargets } from '../schema';

function matchTargetOfPeriod(period: SalesPeriod): SQL {
  const { startDate, endDate } = getTargetStartRange(period);
  return between(salesTargets.periodStart, startDate, endDate);
}

async function findLatestAmount(executor: Executor, condition: SQL): Promise<number | null> {
  const target = await executor
    .select({ amount: salesTargets.amount })
    .from(salesTargets)
    .where(condition)
    .orderBy(desc(salesTargets.periodStart))
    .limit(1)
    .get();
  return target?.amount ?? null;
}

export function findSalesTarget(executor: Executor, period: SalesPeriod): Promise<number | null> {
  return findLatestAmount(executor, matchTargetOfPeriod(period));
}

/** Returns the target of the latest period before `period` that has one. */
export function findPreviousSalesTarget(executor: Executor, period: SalesPeriod): Promise<number | null> {
  return findLatestAmount(executor, lt(salesTargets.periodStart, getTargetStartRange(period).startDate));
}

/** An `amount` of 0 removes the target. */
export async function saveSalesTarget(
  executor: Executor,
  { period, amount }: { period: SalesPeriod; amount: number },
): Promise<void> {
  await executor.delete(salesTargets).where(matchTargetOfPeriod(period));
  if (amount > 0) await executor.insert(salesTargets).values({ periodStart: period.startDate, amount });
}
