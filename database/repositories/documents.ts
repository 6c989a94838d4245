import { and, desc, eq, getTableColumns, inArray, or, type SQL } from 'drizzle-orm';

import { MAX_DOCUMENT_COUNT } from '@/constants/limits';
import { DOCUMENT_CATEGORIES, type DocumentCategory, type DocumentInput } from '@/domain/document';
import { normalizeSearchText } from '@/domain/searchText';

import { containsKey } from '../conditions';
import type { Executor, WriteContext } from '../Database';
import { requireRecord } from '../requireRecord';
import { customers, documents, type HandbookDocument } from '../schema';
import { matchCustomerName } from './customerLists';

export interface DocumentSummary extends HandbookDocument {
  customerName: string | null;
}

export interface DocumentFilter {
  searchText: string;
  category: DocumentCategory | null;
}

/** Returns the derived columns. Every write of a document's title must include them. */
export function buildDocumentKeys({
  title,
}: Pick<HandbookDocument, 'title'>): Pick<HandbookDocument, 'searchKey'> {
  return { searchKey: normalizeSearchText(title) };
}

function listDocuments(executor: Executor, condition: SQL | undefined): Promise<DocumentSummary[]> {
  return executor
    .select({ ...getTableColumns(documents), customerName: customers.name })
    .from(documents)
    .leftJoin(customers, eq(customers.id, documents.customerId))
    .where(condition)
    .orderBy(desc(documents.createdAt));
}

export async function findDocument(executor: Executor, documentId: string): Promise<DocumentSummary | null> {
  const [document] = await listDocuments(executor, eq(documents.id, documentId));
  return document ?? null;
}

/** Newest first. */
export function listCustomerDocuments(executor: Executor, customerId: string): Promise<DocumentSummary[]> {
  return listDocuments(executor, eq(documents.customerId, customerId));
}

/** Matches the title, the customer's name or the category's label, newest first. A blank `searchText` matches all. */
export function searchDocuments(
  executor: Executor,
  filter: DocumentFilter,
  getCategoryLabel: (category: DocumentCategory) => string,
): Promise<DocumentSummary[]> {
  const searchKey = normalizeSearchText(filter.searchText);
  const matchingCategories = DOCUMENT_CATEGORIES.filter((category) =>
    normalizeSearchText(getCategoryLabel(category)).includes(searchKey),
  );
  const condition = and(
    filter.category === null ? undefined : eq(documents.category, filter.category),
    or(
      containsKey(documents.searchKey, searchKey),
      matchCustomerName(searchKey),
      inArray(documents.category, matchingCategories),
    ),
  );
  return listDocuments(executor, condition);
}

export async function isDocumentFile(executor: Executor, filePath: string): Promise<boolean> {
  return (await executor.$count(documents, eq(documents.filePath, filePath))) > 0;
}

export async function countDocuments(executor: Executor): Promise<number> {
  return executor.$count(documents);
}

/** Returns the new document's ID. Rejects when the handbook is full. */
export async function insertDocument(
  executor: Executor,
  input: DocumentInput & Pick<HandbookDocument, 'filePath' | 'mimeType'>,
  context: WriteContext,
): Promise<string> {
  if ((await countDocuments(executor)) >= MAX_DOCUMENT_COUNT) {
    throw new RangeError(`documents already has the maximum of ${MAX_DOCUMENT_COUNT} rows`);
  }
  const id = context.generateId();
  const createdAt = context.now.toISOString();
  await executor
    .insert(documents)
    .values({ ...input, ...buildDocumentKeys(input), id, createdAt, isCustomerDeleted: false });
  return id;
}

/** A document stays marked as that of a deleted customer until another customer is linked. */
export async function updateDocument(
  executor: Executor,
  { id, ...input }: DocumentInput & { id: string },
): Promise<void> {
  const previous = requireRecord(await findDocument(executor, id), 'documents', id);
  const isCustomerDeleted = previous.isCustomerDeleted && input.customerId === null;
  await executor
    .update(documents)
    .set({ ...input, ...buildDocumentKeys(input), isCustomerDeleted })
    .where(eq(documents.id, id));
}

export async function deleteDocument(executor: Executor, documentId: string): Promise<void> {
  await executor.delete(documents).where(eq(documents.id, documentId));
}
