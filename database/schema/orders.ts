import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { ORDER_KINDS } from '@/domain/order';

export const orders = sqliteTable('orders', {
  id: text('id').primaryKey(),
  /** Null after the customer is deleted. */
  customerId: text('customer_id'),
  date: text('date').notNull(),
  kind: text('kind', { enum: ORDER_KINDS }).notNull(),
  note: text('note'),
  createdAt: text('created_at').notNull(),
  /** Derived: the sum of the lines' amounts. */
  total: integer('total').notNull(),
});

export const orderLines = sqliteTable('order_lines', {
  id: text('id').primaryKey(),
  orderId: text('order_id').notNull(),
  position: integer('position').notNull(),
  productCode: text('product_code').notNull(),
  productName: text('product_name').notNull(),
  description: text('description'),
  /** A decimal string, so that amounts are exact. */
  quantity: text('quantity').notNull(),
  unitPrice: integer('unit_price').notNull(),
  /** Derived by `calculateLineAmount`. */
  amount: integer('amount').notNull(),
});

/**
 * The whole table is derived, by `rebuildDerivedOrderData`: one row for each distinct code and name in
 * `order_lines`. Autocomplete, search and the Unregistered filter read it instead of every line.
 */
export const orderedProducts = sqliteTable(
  'ordered_products',
  {
    productCode: text('product_code').notNull(),
    productName: text('product_name').notNull(),
    /** The price on the most recently entered order. */
    unitPrice: integer('unit_price').notNull(),
    lastUsedAt: text('last_used_at').notNull(),
    /** `getProductKey`, which equals `products.code_key` for a registered product. */
    productKey: text('product_key').notNull(),
    searchKey: text('search_key').notNull(),
  },
  (table) => [primaryKey({ columns: [table.productCode, table.productName] })],
);

export const products = sqliteTable('products', {
  code: text('code').notNull(),
  name: text('name').notNull(),
  unitPrice: integer('unit_price').notNull(),
  /** Derived from `ordered_products`. Null if no order has the code. */
  lastUsedAt: text('last_used_at'),
  // Derived by `buildProductRow`.
  codeKey: text('code_key').primaryKey(),
  searchKey: text('search_key').notNull(),
});

export const salesTargets = sqliteTable('sales_targets', {
  periodStart: text('period_start').primaryKey(),
  amount: integer('amount').notNull(),
});

export type Order = typeof orders.$inferSelect;
export type OrderLine = typeof orderLines.$inferSelect;
export type Product = typeof products.$inferSelect;
