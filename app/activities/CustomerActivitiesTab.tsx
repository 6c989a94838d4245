import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivityRow } from '@/components/activities/ActivityRow';
import { toSingleSection } from '@/components/layout/listItems';
import { ListLayout } from '@/components/layout/ListLayout';
import { useCustomerActivitiesQuery } from '@/hooks/useActivityQueries';

import type { CustomerTabProps } from '../customers/customerTabProps';

export function CustomerActivitiesTab({ customerId, header }: CustomerTabProps): ReactNode {
  const { t } = useTranslation();
  const query = useCustomerActivitiesQuery(customerId);
  return (
    <ListLayout
      query={query}
      header={header}
      getSections={(activities) => toSingleSection(activities)}
      getRowKey={(activity) => activity.id}
      renderRow={(activity) => <ActivityRow activity={activity} />}
      emptyState={{ icon: 'walk-outline', message: t('activities.empty') }}
    />
  );
}
