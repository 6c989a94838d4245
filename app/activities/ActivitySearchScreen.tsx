import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivityRow } from '@/components/activities/ActivityRow';
import { SearchField } from '@/components/forms/SearchField';
import { toSingleSection } from '@/components/layout/listItems';
import { ListLayout } from '@/components/layout/ListLayout';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { IconButton } from '@/components/ui/IconButton';
import { useActivitySearchQuery } from '@/hooks/useActivityQueries';
import type { LabeledAction } from '@/hooks/useToast';

import type { ScreenProps } from '../navigation/types';

export function ActivitySearchScreen({ navigation }: ScreenProps<'ActivitySearch'>): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useActivitySearchQuery(searchText);
  const logAction: LabeledAction = {
    label: t('activities.log'),
    onPress: () => navigation.navigate('ActivityForm', {}),
  };

  return (
    <ScreenLayout
      title={t('activities.title')}
      headerActions={<IconButton variant="primary" icon="add" {...logAction} />}
    >
      <ListLayout
        query={query}
        toolbar={
          <SearchField
            placeholder={t('activities.searchPlaceholder')}
            value={searchText}
            onChangeText={setSearchText}
          />
        }
        getSections={(activities) => toSingleSection(activities)}
        getRowKey={(activity) => activity.id}
        renderRow={(activity) => <ActivityRow activity={activity} showsCustomer searchText={searchText} />}
        emptyState={{ icon: 'time-outline', message: t('activities.empty'), action: logAction }}
        onClearFilters={searchText === '' ? undefined : () => setSearchText('')}
      />
    </ScreenLayout>
  );
}
