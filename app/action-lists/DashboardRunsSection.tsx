import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRunRow } from '@/components/action-lists/ActionRunRow';
import { QueryFallback } from '@/components/layout/QueryFallback';
import { RowGroup } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useUnfinishedRunsQuery } from '@/hooks/useActionListQueries';

const MAX_RUN_COUNT = 3;

/** The newest unfinished runs. Renders nothing when there are none. */
export function DashboardRunsSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useUnfinishedRunsQuery();
  const runs = query.data?.slice(0, MAX_RUN_COUNT) ?? [];

  if (query.isError) return <QueryFallback query={query} />;
  if (runs.length === 0) return null;
  return (
    <>
      <SectionHeader
        title={t('actionLists.unfinishedRuns')}
        action={{ label: t('common.seeAll'), onPress: () => navigation.navigate('ActionLists') }}
      />
      <RowGroup>
        {runs.map((run) => (
          <ActionRunRow key={run.id} run={run} />
        ))}
      </RowGroup>
    </>
  );
}
