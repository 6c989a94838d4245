import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListSection } from '@/components/layout/listItems';
import { ListLayout } from '@/components/layout/ListLayout';
import {
  GROUP_PREVIEW_COUNT,
  SEARCH_GROUPS,
  type SearchGroup,
  type SearchResult,
} from '@/database/repositories/globalSearch';
import { useGlobalSearchQuery } from '@/hooks/useSearchQueries';
import type { LabeledAction } from '@/hooks/useToast';

import { SearchResultRow } from './SearchResultRow';

interface SearchResultListProps {
  searchText: string;
  /** Null previews every group. */
  selectedGroup: SearchGroup | null;
  onSelectGroup(group: SearchGroup | null): void;
  onChangeSearchText(searchText: string): void;
}

export const SearchResultList = memo(function SearchResultList({
  searchText,
  selectedGroup,
  onSelectGroup,
  onChangeSearchText,
}: SearchResultListProps): ReactNode {
  const { t } = useTranslation();
  const query = useGlobalSearchQuery(searchText, selectedGroup);
  const isExpanded = selectedGroup !== null;

  function getHeaderAction(group: SearchGroup, resultCount: number): LabeledAction | undefined {
    if (isExpanded) return { label: t('search.allResults'), onPress: () => onSelectGroup(null) };
    if (resultCount <= GROUP_PREVIEW_COUNT) return undefined;
    return { label: t('common.seeAll'), onPress: () => onSelectGroup(group) };
  }

  function getSections(results: SearchResult[]): ListSection<SearchResult>[] {
    return SEARCH_GROUPS.map((group) => {
      const groupResults = results.filter((result) => result.group === group);
      return {
        key: group,
        header: { title: t(`search.groups.${group}`), action: getHeaderAction(group, groupResults.length) },
        rows: isExpanded ? groupResults : groupResults.slice(0, GROUP_PREVIEW_COUNT),
      };
    }).filter((section) => section.rows.length > 0);
  }

  return (
    <ListLayout
      query={query}
      getSections={getSections}
      getRowKey={(result) => result.record.id}
      renderRow={(result) => <SearchResultRow result={result} />}
      emptyState={{
        icon: 'search-outline',
        message: t('common.noMatch'),
        action: isExpanded
          ? { label: t('common.clearFilters'), onPress: () => onSelectGroup(null) }
          : { label: t('common.clearSearch'), onPress: () => onChangeSearchText('') },
      }}
    />
  );
});
