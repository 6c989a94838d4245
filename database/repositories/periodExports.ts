import { eq } from 'drizzle-orm';

import type { SalesPeriod } from '@/domain/salesPeriod';

import type { Executor } from '../Database';
import { customers, orderLines, orders, type Order, type OrderLine } from '../schema';
import { matchOrdersInPeriod } from './netSales';

export type ExportedOrderLine = Pick<Order, 'date' | 'kind' | 'note'> &
  Omit<OrderLine, 'id' | 'position'> & {
    /** Null for a deleted customer. */
    customerName: string | null;
  };

/** Oldest order first, with the lines of each order together. */
export function listOrderLinesInPeriod(
  executor: Executor,
  period: SalesPeriod,
): Promise<ExportedOrderLine[]> {
  const { date, kind, note } = orders;
  const { orderId, productCode, productName, description, quantity, unitPrice, amount } = orderLines;
  const lineColumns = { orderId, productCode, productName, description, quantity, unitPrice, amount };
  return executor
    .select({ date, kind, note, customerName: customers.name, ...lineColumns })
    .from(orders)
    .innerJoin(orderLines, eq(orderLines.orderId, orders.id))
    .leftJoin(customers, eq(customers.id, orders.customerId))
    .where(matchOrdersInPeriod(period))
    .orderBy(orders.date, orders.createdAt, orders.id, orderLines.position);
}
