import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { ACTIVITY_TYPES } from '@/domain/activity';
import { CUSTOMER_STATUSES } from '@/domain/customer';
import { CUSTOM_FIELD_TYPES } from '@/domain/customField';
import { VISIT_INTERVALS } from '@/domain/visitPlan';

export const customers = sqliteTable('customers', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  kana: text('kana').notNull(),
  status: text('status', { enum: CUSTOMER_STATUSES }).notNull(),
  phone: text('phone'),
  address: text('address'),
  notes: text('notes'),
  nextVisitDate: text('next_visit_date'),
  visitInterval: text('visit_interval', { enum: VISIT_INTERVALS }),
  createdAt: text('created_at').notNull(),
  updatedAt: text('updated_at').notNull(),
  // Maintained by the triggers on `activities`.
  lastVisitAt: text('last_visit_at'),
  lastActivityAt: text('last_activity_at'),
  // Derived by `buildCustomerKeys`.
  sortKey: text('sort_key').notNull(),
  nameKey: text('name_key').notNull(),
  kanaKey: text('kana_key').notNull(),
  addressKey: text('address_key').notNull(),
  notesKey: text('notes_key').notNull(),
});

export const customFields = sqliteTable('custom_fields', {
  id: text('id').primaryKey(),
  label: text('label').notNull(),
  type: text('type', { enum: CUSTOM_FIELD_TYPES }).notNull(),
  position: integer('position').notNull(),
});

export const customValues = sqliteTable(
  'custom_values',
  {
    customerId: text('customer_id').notNull(),
    fieldId: text('field_id').notNull(),
    value: text('value').notNull(),
    /** `normalizeSearchText(value)` */
    searchKey: text('search_key').notNull(),
  },
  (table) => [primaryKey({ columns: [table.customerId, table.fieldId] })],
);

export const activities = sqliteTable('activities', {
  id: text('id').primaryKey(),
  customerId: text('customer_id').notNull(),
  type: text('type', { enum: ACTIVITY_TYPES }).notNull(),
  occurredAt: text('occurred_at').notNull(),
  content: text('content').notNull(),
  nextVisitDate: text('next_visit_date'),
  /** `normalizeSearchText(content)` */
  searchKey: text('search_key').notNull(),
});

/** The free comment of each day's report. */
export const reportComments = sqliteTable('report_comments', {
  date: text('date').primaryKey(),
  comment: text('comment').notNull(),
});

export type Customer = typeof customers.$inferSelect;
export type CustomField = typeof customFields.$inferSelect;
export type Activity = typeof activities.$inferSelect;
