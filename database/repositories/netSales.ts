import { between, eq, sql, type SQL } from 'drizzle-orm';

import type { SalesPeriod } from '@/domain/salesPeriod';

import { orders } from '../schema';

/** Aggregates the selected orders to sales minus returns. */
export const NET_SALES = sql<number>`coalesce(sum(iif(${orders.kind} = 'sale', ${orders.total}, -${orders.total})), 0)`;

export function matchOrdersInPeriod({ startDate, endDate }: SalesPeriod): SQL {
  return between(orders.date, startDate, endDate);
}

/** An undefined `customerId` gives no condition. */
export function matchOrdersOfCustomer(customerId: string | undefined): SQL | undefined {
  return customerId === undefined ? undefined : eq(orders.customerId, customerId);
}
