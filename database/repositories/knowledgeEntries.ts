import { and, count, desc, eq, ne } from 'drizzle-orm';

import type { KnowledgeEntryInput } from '@/domain/knowledgeEntry';
import { buildSearchKey, normalizeSearchText } from '@/domain/searchText';

import { containsKey } from '../conditions';
import type { Executor, WriteContext } from '../Database';
import { requireRecord } from '../requireRecord';
import { knowledgeEntries, type KnowledgeEntry } from '../schema';

export type KnowledgeSummary = Omit<KnowledgeEntry, 'searchKey'>;

export interface KnowledgeFilter {
  searchText: string;
  category: string | null;
}

/** Returns the derived columns. Every write of an entry's text must include them. */
export function buildKnowledgeKeys(
  entry: Pick<KnowledgeEntry, 'title' | 'body'>,
): Pick<KnowledgeEntry, 'searchKey'> {
  return { searchKey: buildSearchKey([entry.title, entry.body]) };
}

export async function findKnowledgeEntry(
  executor: Executor,
  entryId: string,
): Promise<KnowledgeEntry | null> {
  const entry = await executor.select().from(knowledgeEntries).where(eq(knowledgeEntries.id, entryId)).get();
  return entry ?? null;
}

/** Matches the title or the body, most recently updated first. A blank `searchText` matches every entry. */
export function searchKnowledgeEntries(
  executor: Executor,
  filter: KnowledgeFilter,
  limit: number,
): Promise<KnowledgeSummary[]> {
  const { id, title, category, body, updatedAt, searchKey } = knowledgeEntries;
  return executor
    .select({ id, title, category, body, updatedAt })
    .from(knowledgeEntries)
    .where(
      and(
        filter.category === null ? undefined : eq(category, filter.category),
        containsKey(searchKey, normalizeSearchText(filter.searchText)),
      ),
    )
    .orderBy(desc(updatedAt))
    .limit(limit);
}

/** Returns the categories in use, most used first. */
export async function listKnowledgeCategories(executor: Executor): Promise<string[]> {
  const { category } = knowledgeEntries;
  const rows = await executor
    .select({ category })
    .from(knowledgeEntries)
    .where(ne(category, ''))
    .groupBy(category)
    .orderBy(desc(count()), category);
  return rows.map((row) => row.category);
}

/** Updates the entry `id`, or creates one when `id` is undefined. Returns the entry's ID. */
export async function saveKnowledgeEntry(
  executor: Executor,
  { id, ...input }: KnowledgeEntryInput & { id?: string },
  context: WriteContext,
): Promise<string> {
  const updatedAt = context.now.toISOString();
  const row = { ...input, ...buildKnowledgeKeys(input), id: id ?? context.generateId(), updatedAt };
  await executor
    .insert(knowledgeEntries)
    .values(row)
    .onConflictDoUpdate({ target: knowledgeEntries.id, set: row });
  return row.id;
}

/** Returns the deleted row, which `restoreKnowledgeEntry` accepts. */
export async function deleteKnowledgeEntry(executor: Executor, entryId: string): Promise<KnowledgeEntry> {
  const deletedRow = await executor
    .delete(knowledgeEntries)
    .where(eq(knowledgeEntries.id, entryId))
    .returning()
    .get();
  return requireRecord(deletedRow, 'knowledge_entries', entryId);
}

export async function restoreKnowledgeEntry(executor: Executor, entry: KnowledgeEntry): Promise<void> {
  await executor.insert(knowledgeEntries).values(entry);
}
