import { and, eq, max, sql, type SQL } from 'drizzle-orm';

import { getProductKey, type ProductReference } from '@/domain/product';
import { buildSearchKey } from '@/domain/searchText';

import type { Executor } from '../Database';
import { insertRows } from '../insertRows';
import { orderedProducts, orderLines, orders, products } from '../schema';

/** The join condition between a line and its row in `ordered_products`. */
export const LINE_PRODUCT_JOIN = and(
  eq(orderedProducts.productCode, orderLines.productCode),
  eq(orderedProducts.productName, orderLines.productName),
);

function matchReferences(
  table: typeof orderLines | typeof orderedProducts,
  references: ProductReference[],
): SQL {
  const pairsJson = JSON.stringify(
    references.map(({ productCode, productName }) => [productCode, productName]),
  );
  return sql`(${table.productCode}, ${table.productName}) IN
    (SELECT CAST(value ->> 0 AS TEXT), CAST(value ->> 1 AS TEXT) FROM json_each(${pairsJson}))`;
}

async function insertOrderedProducts(executor: Executor, lineCondition?: SQL): Promise<void> {
  // With a single max(), SQLite reads `unit_price` from the row that has the maximum.
  const latestLines = await executor
    .select({
      productCode: orderLines.productCode,
      productName: orderLines.productName,
      unitPrice: orderLines.unitPrice,
      lastUsedAt: sql<string>`max(${orders.createdAt})`,
    })
    .from(orderLines)
    .innerJoin(orders, eq(orders.id, orderLines.orderId))
    .where(lineCondition)
    .groupBy(orderLines.productCode, orderLines.productName);

  const rows = latestLines.map((line) => ({
    ...line,
    productKey: getProductKey(line),
    searchKey: buildSearchKey([line.productCode, line.productName]),
  }));
  await insertRows(executor, orderedProducts, rows);
}

/** Derives `products.last_used_at` for `codeKeys`, or for every product when it is omitted. */
export async function refreshLastUsedAt(executor: Executor, codeKeys?: string[]): Promise<void> {
  const lastUsedAt = executor
    .select({ value: max(orderedProducts.lastUsedAt) })
    .from(orderedProducts)
    .where(eq(orderedProducts.productKey, products.codeKey));
  await executor
    .update(products)
    .set({ lastUsedAt: sql`${lastUsedAt}` })
    .where(
      codeKeys && sql`${products.codeKey} IN (SELECT value FROM json_each(${JSON.stringify(codeKeys)}))`,
    );
}

/** Updates the derived product data after `changedLines` were inserted or deleted. */
export async function refreshOrderedProducts(
  executor: Executor,
  changedLines: ProductReference[],
): Promise<void> {
  await executor.delete(orderedProducts).where(matchReferences(orderedProducts, changedLines));
  await insertOrderedProducts(executor, matchReferences(orderLines, changedLines));
  await refreshLastUsedAt(executor, changedLines.map(getProductKey));
}

/** Derives `orders.total`, `ordered_products` and `products.last_used_at` from the lines. Call it after a bulk insert. */
export async function rebuildDerivedOrderData(executor: Executor): Promise<void> {
  const lineTotal = executor
    .select({ value: sql`coalesce(sum(${orderLines.amount}), 0)` })
    .from(orderLines)
    .where(eq(orderLines.orderId, orders.id));
  await executor
    .update(orders)
    .set({ total: sql`${lineTotal}` })
    .where(sql`${orders.total} <> ${lineTotal}`);

  await executor.delete(orderedProducts);
  await insertOrderedProducts(executor);
  await refreshLastUsedAt(executor);
}
