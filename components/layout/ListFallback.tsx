import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueryState } from '@/hooks/useDatabaseQuery';

import { QueryFallback } from './QueryFallback';
import { StateMessage, type StateMessageProps } from './StateMessage';

export interface ListFallbackProps {
  query: QueryState<unknown>;
  emptyState: StateMessageProps;
  /** Pass it only while a search or filter is active; it selects the no-match state. */
  onClearFilters?(): void;
}

/** What a list shows in place of rows: loading, error, no match or empty. */
export function ListFallback({ query, emptyState, onClearFilters }: ListFallbackProps): ReactNode {
  const { t } = useTranslation();
  if (query.isError || query.data === undefined) return <QueryFallback query={query} />;
  if (!onClearFilters) return <StateMessage {...emptyState} />;
  return (
    <StateMessage
      icon="search-outline"
      message={t('common.noMatch')}
      action={{ label: t('common.clearFilters'), onPress: onClearFilters }}
    />
  );
}
