import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListFallbackProps } from '@/components/layout/ListFallback';
import type { ListSection } from '@/components/layout/listItems';
import { ListLayout } from '@/components/layout/ListLayout';
import { StateMessage } from '@/components/layout/StateMessage';
import { SwipeableTaskRow } from '@/components/tasks/SwipeableTaskRow';
import { useToday } from '@/contexts/TodayContext';
import type { TaskFilter, TaskSummary } from '@/database/repositories/taskLists';
import { DUE_GROUPS, getDueGroup, getDueGroupBounds } from '@/domain/taskGroups';
import { useTaskListQuery, type TaskListData } from '@/hooks/useTaskQueries';
import type { LabeledAction } from '@/hooks/useToast';

interface TaskGroupListProps extends Omit<ListFallbackProps, 'query'> {
  filter: TaskFilter;
  toolbar?: ReactNode;
  header?: ReactNode;
}

/** The tasks that match `filter`, in their five groups. Outside the archive, the completed group starts collapsed. */
export function TaskGroupList({ filter, header, ...layoutProps }: TaskGroupListProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [isCompletedExpanded, setIsCompletedExpanded] = useState(false);
  const query = useTaskListQuery(filter, isCompletedExpanded || filter.isArchived);
  const isAllDone = !filter.isArchived && query.data?.counts.open === 0 && query.data.counts.completed > 0;
  const expandAction: LabeledAction = {
    label: isCompletedExpanded ? t('tasks.hide') : t('tasks.show'),
    onPress: () => setIsCompletedExpanded(!isCompletedExpanded),
  };

  function getSections({ openTasks, completedTasks, counts }: TaskListData): ListSection<TaskSummary>[] {
    const bounds = getDueGroupBounds(today);
    const dueSections = DUE_GROUPS.map((group): ListSection<TaskSummary> => ({
      key: group,
      header: {
        title: t(`tasks.groups.${group}`),
        count: counts[group],
        color: group === 'overdue' ? 'dangerText' : 'text',
      },
      rows: openTasks.filter((task) => getDueGroup(task.dueAt, bounds) === group),
    })).filter((section) => section.rows.length > 0);
    if (counts.completed === 0) return dueSections;

    const completedHeader = {
      title: t('tasks.groups.completed'),
      count: counts.completed,
      action: filter.isArchived ? undefined : expandAction,
    };
    return [...dueSections, { key: 'completed', header: completedHeader, rows: completedTasks }];
  }

  const allDoneHeader = (
    <>
      {header}
      <StateMessage icon="checkmark-done" tone="success" message={t('tasks.allDone')} />
    </>
  );
  return (
    <ListLayout
      query={query}
      header={isAllDone ? allDoneHeader : header}
      getSections={getSections}
      getRowKey={(task) => task.id}
      renderRow={(task) => <SwipeableTaskRow task={task} isCustomerHidden={filter.customerId !== null} />}
      {...layoutProps}
    />
  );
}
