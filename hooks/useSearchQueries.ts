import { useTranslation } from 'react-i18next';

import {
  searchAllGroups,
  searchGroup,
  type SearchGroup,
  type SearchRequest,
  type SearchResult,
} from '@/database/repositories/globalSearch';

import { usePagedQuery, type PagedQueryState } from './useDatabaseQuery';

/** Pages through the matches of `group`, or previews every group when it is null. */
export function useGlobalSearchQuery(
  searchText: string,
  group: SearchGroup | null,
): PagedQueryState<SearchResult> {
  const { t, i18n } = useTranslation();
  const request: SearchRequest = {
    searchText,
    getCategoryLabel: (category) => t(`handbook.categories.${category}`),
  };
  return usePagedQuery(['globalSearch', searchText, group, i18n.language], (executor, limit) =>
    group === null ? searchAllGroups(executor, request) : searchGroup(executor, group, request, limit),
  );
}
