import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { DOCUMENT_CATEGORIES } from '@/domain/document';

export const documents = sqliteTable('documents', {
  id: text('id').primaryKey(),
  title: text('title').notNull(),
  customerId: text('customer_id'),
  /** Distinguishes a deleted customer from no customer when `customerId` is null. */
  isCustomerDeleted: integer('is_customer_deleted', { mode: 'boolean' }).notNull(),
  category: text('category', { enum: DOCUMENT_CATEGORIES }).notNull(),
  /** A `FileStore` path. It is relative, because the absolute path changes on iOS updates. */
  filePath: text('file_path').notNull(),
  mimeType: text('mime_type').notNull(),
  createdAt: text('created_at').notNull(),
  // Derived by `buildDocumentKeys`.
  searchKey: text('search_key').notNull(),
});

export const knowledgeEntries = sqliteTable('knowledge_entries', {
  id: text('id').primaryKey(),
  title: text('title').notNull(),
  category: text('category').notNull(),
  body: text('body').notNull(),
  updatedAt: text('updated_at').notNull(),
  // Derived by `buildKnowledgeKeys`.
  searchKey: text('search_key').notNull(),
});

export type HandbookDocument = typeof documents.$inferSelect;
export type KnowledgeEntry = typeof knowledgeEntries.$inferSelect;
