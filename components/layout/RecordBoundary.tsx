import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueryState } from '@/hooks/useDatabaseQuery';

import { QueryFallback } from './QueryFallback';
import { StateMessage } from './StateMessage';

interface RecordBoundaryProps<Data> {
  query: QueryState<Data | null>;
  children(data: Data): ReactNode;
}

/** Owns the loading, error and deleted states of a detail or form screen. Null data means a deleted record. */
export function RecordBoundary<Data>({ query, children }: RecordBoundaryProps<Data>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (query.isError || query.data === undefined) return <QueryFallback query={query} />;
  if (query.data === null) {
    return (
      <StateMessage
        icon="trash-outline"
        message={t('common.recordDeleted')}
        action={{ label: t('common.back'), onPress: () => navigation.goBack() }}
      />
    );
  }
  return children(query.data);
}
