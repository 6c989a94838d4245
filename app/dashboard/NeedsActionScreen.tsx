import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { toSingleSection } from '@/components/layout/listItems';
import { ListLayout } from '@/components/layout/ListLayout';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { AppText } from '@/components/ui/AppText';
import { useSettings } from '@/contexts/SettingsContext';
import { useNeedsActionQuery } from '@/hooks/useFollowUpQueries';

import { NeedsActionRow } from './NeedsActionRow';

export function NeedsActionScreen(): ReactNode {
  const { t } = useTranslation();
  const { inactivityDays } = useSettings().settings;
  const query = useNeedsActionQuery();

  return (
    <ScreenLayout title={t('dashboard.needsAction')}>
      <ListLayout
        query={query}
        toolbar={
          <AppText variant="secondary" color="textSecondary">
            {t('dashboard.needsActionRule', { count: inactivityDays })}
          </AppText>
        }
        getSections={(customers) => toSingleSection(customers)}
        getRowKey={(customer) => customer.id}
        renderRow={(customer) => <NeedsActionRow customer={customer} />}
        emptyState={{
          icon: 'checkmark-done-outline',
          tone: 'success',
          message: t('dashboard.noneNeedAction'),
        }}
      />
    </ScreenLayout>
  );
}
