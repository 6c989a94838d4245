import { and, desc, eq, inArray, sql, type SQL } from 'drizzle-orm';

import { normalizeSearchText } from '@/domain/searchText';
import type { IsoDate } from '@/utils/isoDate';

import { containsKey } from '../conditions';
import type { Executor } from '../Database';
import { customers, orderedProducts, orderLines, orders, type Order } from '../schema';
import { matchOrdersOfCustomer } from './netSales';
import { LINE_PRODUCT_JOIN } from './orderedProducts';

export const NEWEST_ORDER_FIRST = sql`${orders.date} DESC, ${orders.createdAt} DESC`;
const NAME_OR_CODE = sql`coalesce(nullif(${orderLines.productName}, ''), ${orderLines.productCode})`;
const RECENT_ORDER_COUNT = 100;

/** The values that an order row shows. */
export interface OrderSummary extends Pick<Order, 'id' | 'date' | 'kind' | 'total'> {
  /** Null for a deleted customer. */
  customerName: string | null;
  /** The product of the first line, or in a search that of the first matching line, with its code if that matched. */
  productLabel: string;
  lineCount: number;
}

interface SummaryRequest {
  orderCondition: SQL | undefined;
  /** Restricts the lines from which `productLabel` is taken. */
  productCondition?: SQL;
  lineLabel?: SQL;
  sortOrder?: SQL;
  limit?: number;
}

function listOrderSummaries(
  executor: Executor,
  {
    orderCondition,
    productCondition,
    lineLabel = NAME_OR_CODE,
    sortOrder = NEWEST_ORDER_FIRST,
    limit,
  }: SummaryRequest,
): Promise<OrderSummary[]> {
  const isLineOfOrder = eq(orderLines.orderId, orders.id);
  const productLabel = executor
    .select({ value: lineLabel })
    .from(orderLines)
    .innerJoin(orderedProducts, LINE_PRODUCT_JOIN)
    .where(and(isLineOfOrder, productCondition))
    .orderBy(orderLines.position)
    .limit(1);

  const query = executor
    .select({
      id: orders.id,
      date: orders.date,
      kind: orders.kind,
      total: orders.total,
      customerName: customers.name,
      productLabel: sql<string>`${productLabel}`,
      lineCount: executor.$count(orderLines, isLineOfOrder),
    })
    .from(orders)
    .leftJoin(customers, eq(customers.id, orders.customerId))
    .where(orderCondition)
    .orderBy(sortOrder);
  return limit === undefined ? query : query.limit(limit);
}

/** Returns the sales of `date` in the order of entry, and then its returns. Without `limit`, returns all of them. */
export function listDayOrders(
  executor: Executor,
  { date, customerId }: { date: IsoDate; customerId?: string },
  limit?: number,
): Promise<OrderSummary[]> {
  return listOrderSummaries(executor, {
    orderCondition: and(eq(orders.date, date), matchOrdersOfCustomer(customerId)),
    sortOrder: sql`${desc(eq(orders.kind, 'sale'))}, ${orders.createdAt}`,
    limit,
  });
}

export function listCustomerOrders(
  executor: Executor,
  customerId: string,
  limit: number,
): Promise<OrderSummary[]> {
  return listOrderSummaries(executor, { orderCondition: matchOrdersOfCustomer(customerId), limit });
}

function matchRecentOrdersWithProduct(executor: Executor, productCondition: SQL): SQL {
  const recentIds = executor
    .select({ id: orders.id })
    .from(orders)
    .orderBy(NEWEST_ORDER_FIRST)
    .limit(RECENT_ORDER_COUNT);
  // CROSS JOIN makes SQLite read the lines of the recent orders first.
  const matchingIds = executor
    .select({ id: orderLines.orderId })
    .from(orderLines)
    .crossJoin(orderedProducts)
    .where(and(inArray(orderLines.orderId, recentIds), LINE_PRODUCT_JOIN, productCondition));
  return inArray(orders.id, matchingIds);
}

function matchOrdersWithProduct(executor: Executor, productCondition: SQL): SQL {
  // CROSS JOIN makes SQLite filter the products first, and then read only their lines.
  const matchingIds = executor
    .select({ id: orderLines.orderId })
    .from(orderedProducts)
    .crossJoin(orderLines)
    .where(and(LINE_PRODUCT_JOIN, productCondition));
  // The unary plus selects the date index, which stops at the limit, instead of sorting every match.
  return inArray(sql`+${orders.id}`, matchingIds);
}

/** Returns the orders, newest first, with a line whose product code or name contains `searchText`. */
export async function searchOrdersByProduct(
  executor: Executor,
  searchText: string,
  limit: number,
): Promise<OrderSummary[]> {
  const searchKey = normalizeSearchText(searchText);
  const productCondition = containsKey(orderedProducts.searchKey, searchKey);
  if ((await executor.$count(orderedProducts, productCondition)) === 0) return [];

  // `search_key` is the code, a line feed and the name.
  const isCodeMatch = sql`instr(${orderedProducts.searchKey}, ${searchKey}) < instr(${orderedProducts.searchKey}, char(10))`;
  const lineLabel = sql`iif(${isCodeMatch}, trim(${orderLines.productCode} || ' ' || ${orderLines.productName}), ${orderLines.productName})`;
  const request = { productCondition, lineLabel, limit };

  // A common text matches most lines of the whole history, but the recent orders already fill `limit`.
  const recentMatches = await listOrderSummaries(executor, {
    ...request,
    orderCondition: matchRecentOrdersWithProduct(executor, productCondition),
  });
  if (recentMatches.length === limit) return recentMatches;
  return listOrderSummaries(executor, {
    ...request,
    orderCondition: matchOrdersWithProduct(executor, productCondition),
  });
}
