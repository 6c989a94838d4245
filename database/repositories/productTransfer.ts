import type { ProductInput } from '@/domain/product';

import type { Executor } from '../Database';
import { insertRows } from '../insertRows';
import { products } from '../schema';
import { refreshLastUsedAt } from './orderedProducts';
import { buildProductRow } from './products';

export async function listProductCodeKeys(executor: Executor): Promise<string[]> {
  const rows = await executor.select({ codeKey: products.codeKey }).from(products);
  return rows.map((row) => row.codeKey);
}

/** Adds many products. A registered code keeps its spelling and takes the new name and price. */
export async function upsertProducts(executor: Executor, inputs: ProductInput[]): Promise<void> {
  const rows = inputs.map(buildProductRow);
  const codeKeys = rows.map((row) => row.codeKey);
  await insertRows(executor, products, rows, {
    updateOnConflict: [products.name, products.unitPrice, products.searchKey],
  });
  await refreshLastUsedAt(executor, codeKeys);
}
