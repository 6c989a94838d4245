import { and, eq } from 'drizzle-orm';

import type { OrderInput } from '@/domain/order';
import { calculateLineAmount, calculateOrderTotal } from '@/domain/orderAmount';

import type { Executor, WriteContext } from '../Database';
import { insertRows } from '../insertRows';
import { requireRecord } from '../requireRecord';
import { orderLines, orders, type Order, type OrderLine } from '../schema';
import { findCustomer } from './customers';
import { refreshOrderedProducts } from './orderedProducts';
import { NEWEST_ORDER_FIRST } from './orderLists';

export interface OrderWithLines extends Order {
  lines: OrderLine[];
}

/** Returns the rows of `lines`, with their derived amounts. */
export function buildOrderLineRows(
  orderId: string,
  lines: OrderInput['lines'],
  generateId: () => string,
): OrderLine[] {
  return lines.map((line, position) => ({
    ...line,
    id: generateId(),
    orderId,
    position,
    amount: calculateLineAmount(line.quantity, line.unitPrice),
  }));
}

async function attachLines(executor: Executor, order: Order | undefined): Promise<OrderWithLines | null> {
  if (order === undefined) return null;
  const lines = await executor
    .select()
    .from(orderLines)
    .where(eq(orderLines.orderId, order.id))
    .orderBy(orderLines.position);
  return { ...order, lines };
}

export async function findOrder(executor: Executor, orderId: string): Promise<OrderWithLines | null> {
  return attachLines(executor, await executor.select().from(orders).where(eq(orders.id, orderId)).get());
}

export async function findLastSale(executor: Executor, customerId: string): Promise<OrderWithLines | null> {
  const lastSale = await executor
    .select()
    .from(orders)
    .where(and(eq(orders.customerId, customerId), eq(orders.kind, 'sale')))
    .orderBy(NEWEST_ORDER_FIRST)
    .limit(1)
    .get();
  return attachLines(executor, lastSale);
}

async function insertOrder(executor: Executor, { lines, ...order }: OrderWithLines): Promise<void> {
  await executor.insert(orders).values(order);
  await insertRows(executor, orderLines, lines);
  await refreshOrderedProducts(executor, lines);
}

/** Returns the deleted order, which `restoreOrder` accepts. */
export async function deleteOrder(executor: Executor, orderId: string): Promise<OrderWithLines> {
  const order = requireRecord(await findOrder(executor, orderId), 'orders', orderId);
  await executor.delete(orders).where(eq(orders.id, orderId));
  await refreshOrderedProducts(executor, order.lines);
  return order;
}

export async function restoreOrder(executor: Executor, order: OrderWithLines): Promise<void> {
  // The customer may have been deleted since the order was.
  const customer = order.customerId === null ? null : await findCustomer(executor, order.customerId);
  await insertOrder(executor, { ...order, customerId: customer?.id ?? null });
}

/** Replaces the order `id`, or creates one when `id` is undefined. Returns the order's ID. */
export async function saveOrder(
  executor: Executor,
  { id, lines, ...fields }: OrderInput & { id?: string },
  context: WriteContext,
): Promise<string> {
  const previousOrder = id === undefined ? null : await deleteOrder(executor, id);
  const orderId = id ?? context.generateId();
  await insertOrder(executor, {
    ...fields,
    id: orderId,
    createdAt: previousOrder?.createdAt ?? context.now.toISOString(),
    total: calculateOrderTotal(lines),
    lines: buildOrderLineRows(orderId, lines, context.generateId),
  });
  return orderId;
}
