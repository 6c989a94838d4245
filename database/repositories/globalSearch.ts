import type { DocumentCategory } from '@/domain/document';
import { buildSearchKey, normalizeSearchText } from '@/domain/searchText';

import type { Executor } from '../Database';
import { searchActivities, type ActivitySummary } from './activityLists';
import { searchCustomers, type MatchedCustomer } from './customerSearch';
import { searchDocuments, type DocumentSummary } from './documents';
import { searchKnowledgeEntries, type KnowledgeSummary } from './knowledgeEntries';
import { searchOrdersByProduct, type OrderSummary } from './orderLists';
import { searchTasks, type TaskSummary } from './taskLists';

export const SEARCH_GROUPS = [
  'customers',
  'activities',
  'orders',
  'tasks',
  'documents',
  'knowledge',
] as const;
export type SearchGroup = (typeof SEARCH_GROUPS)[number];

/** The number of results that a group shows until it is expanded. */
export const GROUP_PREVIEW_COUNT = 3;

type GroupedRecord =
  | { group: 'customers'; record: MatchedCustomer }
  | { group: 'activities'; record: ActivitySummary }
  | { group: 'orders'; record: OrderSummary }
  | { group: 'tasks'; record: TaskSummary }
  | { group: 'documents'; record: DocumentSummary }
  | { group: 'knowledge'; record: KnowledgeSummary };

/** `matchedText` is the text that the result's row highlights. */
export type SearchResult = GroupedRecord & { matchedText: string };

export interface SearchRequest {
  /** Blank text matches every record. */
  searchText: string;
  getCategoryLabel(category: DocumentCategory): string;
}

/** A record that matched only by its customer's kana, which its row does not show, highlights the customer's name. */
function getMatchedText(searchText: string, customerName: string | null, otherFields: string[]): string {
  const isMatchVisible = buildSearchKey([customerName, ...otherFields]).includes(
    normalizeSearchText(searchText),
  );
  return isMatchVisible || customerName === null ? searchText : customerName;
}

export async function searchGroup(
  executor: Executor,
  group: SearchGroup,
  { searchText, getCategoryLabel }: SearchRequest,
  limit: number,
): Promise<SearchResult[]> {
  switch (group) {
    case 'customers': {
      const records = await searchCustomers(executor, searchText, limit);
      return records.map((record) => ({
        group,
        record,
        matchedText: record.match?.matchedText ?? searchText,
      }));
    }
    case 'activities': {
      const records = await searchActivities(executor, searchText, limit);
      return records.map((record) => ({
        group,
        record,
        matchedText: getMatchedText(searchText, record.customerName, [record.content]),
      }));
    }
    case 'orders': {
      const records = await searchOrdersByProduct(executor, searchText, limit);
      return records.map((record) => ({ group, record, matchedText: searchText }));
    }
    case 'tasks': {
      const records = await searchTasks(executor, searchText, limit);
      return records.map((record) => ({
        group,
        record,
        matchedText: getMatchedText(searchText, record.customerName, [record.title]),
      }));
    }
    case 'documents': {
      const records = await searchDocuments(executor, { searchText, category: null }, getCategoryLabel);
      return records.slice(0, limit).map((record) => ({
        group,
        record,
        matchedText: getMatchedText(searchText, record.customerName, [
          record.title,
          getCategoryLabel(record.category),
        ]),
      }));
    }
    case 'knowledge': {
      const records = await searchKnowledgeEntries(executor, { searchText, category: null }, limit);
      return records.map((record) => ({ group, record, matchedText: searchText }));
    }
  }
}

/** Returns the preview of each group, and one further result where the group has more. */
export async function searchAllGroups(executor: Executor, request: SearchRequest): Promise<SearchResult[]> {
  const results: SearchResult[] = [];
  for (const group of SEARCH_GROUPS) {
    results.push(...(await searchGroup(executor, group, request, GROUP_PREVIEW_COUNT + 1)));
  }
  return results;
}
