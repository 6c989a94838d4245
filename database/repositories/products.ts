import { eq } from 'drizzle-orm';

import {
  getProductLabel,
  normalizeProductCode,
  type PricedProduct,
  type ProductInput,
} from '@/domain/product';
import { buildSearchKey } from '@/domain/searchText';

import type { Executor } from '../Database';
import { insertRows } from '../insertRows';
import { requireRecord } from '../requireRecord';
import { products, type Product } from '../schema';
import { refreshLastUsedAt } from './orderedProducts';
import { countProducts, listUnregisteredProducts } from './productLists';

/** Returns the row of `input` with its derived keys. `refreshLastUsedAt` derives `lastUsedAt` after the insert. */
export function buildProductRow({ code, name, unitPrice }: ProductInput): Product {
  return {
    code,
    name,
    unitPrice,
    lastUsedAt: null,
    codeKey: normalizeProductCode(code),
    searchKey: buildSearchKey([code, name]),
  };
}

function toProductInput(product: PricedProduct): ProductInput {
  return { code: product.productCode, name: getProductLabel(product), unitPrice: product.unitPrice };
}

export async function findProduct(executor: Executor, code: string): Promise<Product | null> {
  const product = await executor
    .select()
    .from(products)
    .where(eq(products.codeKey, normalizeProductCode(code)))
    .get();
  return product ?? null;
}

/** Adds any number of products to the master. Rejects if a code is repeated or already registered. */
async function insertProducts(executor: Executor, inputs: ProductInput[]): Promise<void> {
  const rows = inputs.map(buildProductRow);
  await insertRows(executor, products, rows);
  await refreshLastUsedAt(
    executor,
    rows.map((row) => row.codeKey),
  );
}

/** Leaves the master unchanged if it already has the code. */
export async function insertProductIfAbsent(executor: Executor, input: ProductInput): Promise<void> {
  if ((await findProduct(executor, input.code)) === null) await insertProducts(executor, [input]);
}

/** Returns the deleted row, which `insertProductIfAbsent` restores. Orders are unchanged. */
export async function deleteProduct(executor: Executor, code: string): Promise<Product> {
  const product = requireRecord(await findProduct(executor, code), 'products', code);
  await executor.delete(products).where(eq(products.codeKey, product.codeKey));
  return product;
}

/** Replaces the product `previousCode`, or creates one when it is undefined. Orders are unchanged. */
export async function saveProduct(
  executor: Executor,
  { previousCode, ...input }: ProductInput & { previousCode?: string },
): Promise<void> {
  if (previousCode !== undefined) await deleteProduct(executor, previousCode);
  await insertProducts(executor, [input]);
}

/** Adds the product of an order line to the master. */
export function registerProduct(executor: Executor, product: PricedProduct): Promise<void> {
  return insertProductIfAbsent(executor, toProductInput(product));
}

/** Adds every unregistered code with its most recent name and price. Returns the number added. */
export async function registerAllProducts(executor: Executor): Promise<number> {
  const { unregisteredCount } = await countProducts(executor);
  const unregisteredProducts = await listUnregisteredProducts(executor, '', unregisteredCount);
  await insertProducts(executor, unregisteredProducts.map(toProductInput));
  return unregisteredCount;
}
