import {
  findKnowledgeEntry,
  listKnowledgeCategories,
  searchKnowledgeEntries,
  type KnowledgeFilter,
  type KnowledgeSummary,
} from '@/database/repositories/knowledgeEntries';
import type { KnowledgeEntry } from '@/database/schema';

import { useDatabaseQuery, usePagedQuery, type PagedQueryState, type QueryState } from './useDatabaseQuery';

export function useKnowledgeSearchQuery(filter: KnowledgeFilter): PagedQueryState<KnowledgeSummary> {
  return usePagedQuery(['knowledgeSearch', filter], (executor, limit) =>
    searchKnowledgeEntries(executor, filter, limit),
  );
}

export function useKnowledgeEntryQuery(entryId: string): QueryState<KnowledgeEntry | null> {
  return useDatabaseQuery(['knowledgeEntry', entryId], (executor) => findKnowledgeEntry(executor, entryId));
}

export function useKnowledgeCategoriesQuery(): QueryState<string[]> {
  return useDatabaseQuery(['knowledgeCategories'], listKnowledgeCategories);
}
