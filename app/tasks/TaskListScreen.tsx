import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';

import { TabScreenLayout } from '@/components/layout/TabScreenLayout';
import { IconButton } from '@/components/ui/IconButton';
import { DEFAULT_TASK_FILTER } from '@/database/repositories/taskLists';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useActiveTaskCountQuery } from '@/hooks/useTaskQueries';
import type { LabeledAction } from '@/hooks/useToast';
import { formatNumber } from '@/utils/numberFormat';

import { NotificationPermissionBanner } from './NotificationPermissionBanner';
import { TaskFilterBar } from './TaskFilterBar';
import { TaskGroupList } from './TaskGroupList';
import { useTaskFilter } from './useTaskFilter';

export function TaskListScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useTaskFilter();
  const activeTaskCount = useActiveTaskCountQuery().data ?? 0;
  const { permission } = useNotificationPermission();
  // Tasks from a restored backup exist before any save has shown the system prompt.
  const isBannerVisible = permission === 'denied' || (permission === 'undetermined' && activeTaskCount > 0);
  const clearedFilter = { ...DEFAULT_TASK_FILTER, isArchived: filter.isArchived };

  // A new task starts with the filter's values, so that it appears in the filtered list.
  const addAction: LabeledAction = {
    label: t('tasks.add'),
    onPress: () =>
      navigation.navigate('TaskForm', {
        customerId: filter.customerId ?? undefined,
        categoryId: filter.categoryId ?? undefined,
        important: filter.isImportantOnly,
      }),
  };

  return (
    <TabScreenLayout
      title={t('shell.tabs.tasks')}
      subtitle={activeTaskCount > 0 ? formatNumber(activeTaskCount) : undefined}
      headerActions={
        <>
          <IconButton
            variant="surface"
            icon="stats-chart-outline"
            label={t('tasks.statistics.title')}
            onPress={() => navigation.navigate('TaskStats')}
          />
          <IconButton variant="primary" icon="add" {...addAction} />
        </>
      }
    >
      <TaskGroupList
        filter={filter}
        toolbar={<TaskFilterBar filter={filter} onChange={setFilter} />}
        header={isBannerVisible && <NotificationPermissionBanner />}
        emptyState={
          filter.isArchived
            ? { icon: 'archive-outline', message: t('tasks.emptyArchive') }
            : {
                icon: 'checkbox-outline',
                message: t('tasks.empty'),
                action: { ...addAction, label: t('tasks.addFirst') },
              }
        }
        onClearFilters={shallow(filter, clearedFilter) ? undefined : () => setFilter(clearedFilter)}
      />
    </TabScreenLayout>
  );
}
