import { and, desc, eq, isNotNull, notInArray, sql, type SQL } from 'drizzle-orm';

import type { SalesPeriod } from '@/domain/salesPeriod';

import type { Executor } from '../Database';
import { customers, orders, type Customer } from '../schema';
import { matchOrdersInPeriod, NET_SALES } from './netSales';

/** The orders of all deleted customers form one entry, whose `id` and `name` are null. */
export interface RankedCustomer {
  id: string | null;
  name: string | null;
  netSales: number;
  /** Starts at 1. Equal amounts have equal ranks. */
  rank: number;
  /** The net sales of rank 1. */
  topNetSales: number;
}

export type CustomerWithoutSales = Pick<Customer, 'id' | 'name' | 'status' | 'lastVisitAt'>;

export function listCustomerRanking(
  executor: Executor,
  period: SalesPeriod,
  limit: number,
): Promise<RankedCustomer[]> {
  return executor
    .select({
      id: orders.customerId,
      name: customers.name,
      netSales: NET_SALES,
      rank: sql<number>`rank() OVER (ORDER BY ${NET_SALES} DESC)`,
      topNetSales: sql<number>`first_value(${NET_SALES}) OVER (ORDER BY ${NET_SALES} DESC)`,
    })
    .from(orders)
    .leftJoin(customers, eq(customers.id, orders.customerId))
    .where(matchOrdersInPeriod(period))
    .groupBy(orders.customerId)
    .orderBy(desc(NET_SALES), customers.sortKey)
    .limit(limit);
}

function matchCustomersWithoutSales(executor: Executor, period: SalesPeriod): SQL {
  // One NULL in the list would make NOT IN false for every customer.
  const buyerIds = executor
    .select({ id: orders.customerId })
    .from(orders)
    .where(and(matchOrdersInPeriod(period), eq(orders.kind, 'sale'), isNotNull(orders.customerId)));
  return notInArray(customers.id, buyerIds);
}

export async function countCustomersWithoutSales(executor: Executor, period: SalesPeriod): Promise<number> {
  return executor.$count(customers, matchCustomersWithoutSales(executor, period));
}

/** Returns ongoing customers, then prospects, then suspended customers. A return does not count as a sale. */
export function listCustomersWithoutSales(
  executor: Executor,
  period: SalesPeriod,
  limit: number,
): Promise<CustomerWithoutSales[]> {
  return executor
    .select({
      id: customers.id,
      name: customers.name,
      status: customers.status,
      lastVisitAt: customers.lastVisitAt,
    })
    .from(customers)
    .where(matchCustomersWithoutSales(executor, period))
    .orderBy(
      sql`CASE ${customers.status} WHEN 'ongoing' THEN 0 WHEN 'prospect' THEN 1 ELSE 2 END`,
      customers.sortKey,
    )
    .limit(limit);
}
