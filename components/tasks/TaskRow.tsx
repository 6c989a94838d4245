import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TaskSummary } from '@/database/repositories/taskLists';
import { useIsPastDue } from '@/hooks/useIsPastDue';
import { useRelativeTimeFormatter } from '@/hooks/useRelativeTimeFormatter';
import { useCompletionAction } from '@/hooks/useTaskActions';
import { joinDetails } from '@/utils/text';

import { CheckboxRow } from './CheckboxRow';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { HighlightedText } from '../ui/HighlightedText';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

function TaskIndicators({ task }: { task: TaskSummary }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.indicators}>
      {task.priority !== 'medium' && (
        <Badge
          label={t(`tasks.priorities.${task.priority}`)}
          tone={task.priority === 'high' ? 'danger' : 'neutral'}
        />
      )}
      {task.important && <Icon name="star" size={18} color="important" />}
      {task.reminderAt !== null && <Icon name="notifications-outline" size={16} color="textSecondary" />}
      {task.repeat !== null && <Icon name="repeat" size={18} color="textSecondary" />}
    </View>
  );
}

export interface TaskRowProps {
  task: TaskSummary;
  searchText?: string;
  /** For a list that belongs to one customer. */
  isCustomerHidden?: boolean;
  isPressIgnored?: boolean;
}

/** A row that opens the task's detail, with a checkbox that completes or reopens it. */
export function TaskRow({
  task,
  searchText = '',
  isCustomerHidden,
  isPressIgnored,
}: TaskRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatRelativeTime = useRelativeTimeFormatter();
  const completionAction = useCompletionAction(task);
  const isPastDue = useIsPastDue(task);

  const dueText = task.dueAt === null ? t('tasks.noDueDate') : formatRelativeTime(task.dueAt);
  const timeText =
    task.completedAt === null ? dueText : t('tasks.doneAt', { time: formatRelativeTime(task.completedAt) });
  const details = joinDetails([
    !isCustomerHidden && task.customerName,
    task.categoryName,
    task.repeat && t(`tasks.repeats.${task.repeat}`),
  ]);
  const accessibleName = joinDetails([
    task.title,
    timeText,
    isPastDue && t('tasks.groups.overdue'),
    details,
    task.priority !== 'medium' &&
      t('tasks.priorityLabel', { priority: t(`tasks.priorities.${task.priority}`) }),
    task.important && t('tasks.fields.important'),
  ]);

  function toggleDone(): void {
    if (!isPressIgnored) completionAction.onPress();
  }

  function openDetail(): void {
    if (!isPressIgnored) navigation.navigate('TaskDetail', { taskId: task.id });
  }

  return (
    <CheckboxRow label={task.title} isChecked={task.done} onToggle={toggleDone}>
      <ListRow
        aria-label={accessibleName}
        title={
          <AppText variant="rowTitle" color={task.done ? 'textSecondary' : 'text'}>
            <HighlightedText text={task.title} searchText={searchText} />
          </AppText>
        }
        subtitle={
          <>
            <AppText
              variant={isPastDue ? 'label' : 'secondary'}
              color={isPastDue ? 'dangerText' : 'textSecondary'}
            >
              {timeText}
            </AppText>
            {details !== '' && <HighlightedText text={` · ${details}`} searchText={searchText} />}
          </>
        }
        trailing={!task.done && <TaskIndicators task={task} />}
        onPress={openDetail}
      />
    </CheckboxRow>
  );
}

const styles = StyleSheet.create({
  indicators: {
    maxWidth: '32%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
  },
});
