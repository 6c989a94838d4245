import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { ORDER_KINDS } from '@/domain/order';

export const orders = sqliteTable('orders', {
  id: text('id').primaryKey(),
  /** Null after the customer is deleted. */
  customerId: text('customer_id'),
  date: text('date').notNull(),
  kind: text('kind', { enum: ORDER_KINDS }).notNull(),
  note: text('note'),
  total: integer('total').notNull(),
  createdAt: text('created_at').notNull(),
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
  amount: integer('amount').notNull(),
  codeKey: text('code_key').notNull(),
});

export const products = sqliteTable('products', {
  code: text('code').notNull(),
  name: text('name').notNull(),
  unitPrice: integer('unit_price').notNull(),
  lastUsedAt: text('last_used_at'),
  codeKey: text('code_key').primaryKey(),
  searchKey: text('search_key').notNull(),
});

export const salesTargets = sqliteTable('sales_targets', {
  periodStart: text('period_start').primaryKey(),
  amount: integer('amount').notNull(),
});
