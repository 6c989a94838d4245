import { and, countDistinct, desc, eq, inArray, ne, sql, type SQL } from 'drizzle-orm';

import { applyCustomerPrices } from '@/domain/orderEntry';
import type { PricedProduct } from '@/domain/product';
import { normalizeSearchText } from '@/domain/searchText';
import { addIsoDays, type IsoDate } from '@/utils/isoDate';

import { containsKey } from '../conditions';
import type { Executor } from '../Database';
import { orderedProducts, orderLines, orders, products } from '../schema';
import { LINE_PRODUCT_JOIN } from './orderedProducts';

// Older sales still provide a last price, but no longer make a product a usual one.
const USUAL_PRODUCT_DAY_COUNT = 180;

/** A product of the master or of past orders. */
export interface ProductSummary extends PricedProduct {
  productKey: string;
  /** Null for a product that is not in the master. */
  masterPrice: number | null;
}

export interface CustomerProduct extends PricedProduct {
  productKey: string;
}

export interface ProductCounts {
  registeredCount: number;
  unregisteredCount: number;
}

const MASTER_COLUMNS = {
  productKey: products.codeKey,
  productCode: products.code,
  productName: products.name,
  unitPrice: products.unitPrice,
  masterPrice: sql<number | null>`${products.unitPrice}`,
  lastUsedAt: sql`${products.lastUsedAt}`.as('latest_use'),
};

// For rows grouped by key. With a single max(), SQLite reads the other columns from the row that has the maximum.
const ORDERED_COLUMNS = {
  productKey: orderedProducts.productKey,
  productCode: orderedProducts.productCode,
  productName: orderedProducts.productName,
  unitPrice: orderedProducts.unitPrice,
  masterPrice: sql<number | null>`NULL`,
  lastUsedAt: sql`max(${orderedProducts.lastUsedAt})`.as('latest_use'),
};

const MOST_RECENTLY_USED_FIRST = sql`latest_use DESC`;
const IS_NOT_IN_MASTER = sql`${orderedProducts.productKey} NOT IN (SELECT ${products.codeKey} FROM ${products})`;
const IS_UNREGISTERED = and(IS_NOT_IN_MASTER, ne(orderedProducts.productCode, ''));

function matchProductSearch(table: typeof products | typeof orderedProducts, searchText: string): SQL {
  return containsKey(table.searchKey, normalizeSearchText(searchText));
}

/** Returns the master in code order. */
export function listProducts(
  executor: Executor,
  searchText: string,
  limit: number,
): Promise<ProductSummary[]> {
  return executor
    .select(MASTER_COLUMNS)
    .from(products)
    .where(matchProductSearch(products, searchText))
    .orderBy(products.codeKey)
    .limit(limit);
}

/** Returns the codes that are on orders but not in the master, each with its most recent name and price. */
export function listUnregisteredProducts(
  executor: Executor,
  searchText: string,
  limit: number,
): Promise<ProductSummary[]> {
  return executor
    .select(ORDERED_COLUMNS)
    .from(orderedProducts)
    .where(IS_UNREGISTERED)
    .groupBy(orderedProducts.productKey)
    .having(sql`sum(${matchProductSearch(orderedProducts, searchText)}) > 0`)
    .orderBy(MOST_RECENTLY_USED_FIRST, orderedProducts.productKey)
    .limit(limit);
}

export async function countProducts(executor: Executor): Promise<ProductCounts> {
  const unregistered = await executor
    .select({ codeCount: countDistinct(orderedProducts.productKey) })
    .from(orderedProducts)
    .where(IS_UNREGISTERED)
    .get();
  return {
    registeredCount: await executor.$count(products),
    unregisteredCount: unregistered?.codeCount ?? 0,
  };
}

function listKnownProducts(
  executor: Executor,
  conditions: { master: SQL; ordered: SQL },
  limit: number,
): Promise<ProductSummary[]> {
  const orderedMatches = executor
    .select(ORDERED_COLUMNS)
    .from(orderedProducts)
    .where(and(conditions.ordered, IS_NOT_IN_MASTER))
    .groupBy(orderedProducts.productKey);
  return executor
    .select(MASTER_COLUMNS)
    .from(products)
    .where(conditions.master)
    .unionAll(orderedMatches)
    .orderBy(MOST_RECENTLY_USED_FIRST, products.codeKey)
    .limit(limit);
}

/** Returns the matching products of the master and of past orders, most recently used first. */
export function suggestProducts(
  executor: Executor,
  searchText: string,
  limit: number,
): Promise<ProductSummary[]> {
  const conditions = {
    master: matchProductSearch(products, searchText),
    ordered: matchProductSearch(orderedProducts, searchText),
  };
  return listKnownProducts(executor, conditions, limit);
}

/** Returns each product sold to the customer, as on its last sale. The most frequent recent products come first. */
export function listCustomerProducts(
  executor: Executor,
  customerId: string,
  today: IsoDate,
): Promise<CustomerProduct[]> {
  const lastSaleKey = sql`max(${orders.date} || ${orders.createdAt})`.as('last_sale_key');
  const recentLineCount = sql`sum(${orders.date} >= ${addIsoDays(today, -USUAL_PRODUCT_DAY_COUNT)})`;
  return executor
    .select({
      productKey: orderedProducts.productKey,
      productCode: orderLines.productCode,
      productName: orderLines.productName,
      unitPrice: orderLines.unitPrice,
      lastSaleKey,
    })
    .from(orders)
    .innerJoin(orderLines, eq(orderLines.orderId, orders.id))
    .innerJoin(orderedProducts, LINE_PRODUCT_JOIN)
    .where(and(eq(orders.customerId, customerId), eq(orders.kind, 'sale')))
    .groupBy(orderedProducts.productKey)
    .orderBy(desc(recentLineCount), desc(lastSaleKey));
}

/** Returns, by product key, the price that a new line for `customerId` starts with. */
export async function getSuggestedPrices(
  executor: Executor,
  productKeys: string[],
  customerId: string | null,
  today: IsoDate,
): Promise<Map<string, number>> {
  const conditions = {
    master: inArray(products.codeKey, productKeys),
    ordered: inArray(orderedProducts.productKey, productKeys),
  };
  const pricedProducts = applyCustomerPrices(
    await listKnownProducts(executor, conditions, productKeys.length),
    customerId === null ? [] : await listCustomerProducts(executor, customerId, today),
  );
  return new Map(pricedProducts.map(({ productKey, unitPrice }) => [productKey, unitPrice]));
}
