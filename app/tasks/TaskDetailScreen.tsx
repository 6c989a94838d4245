import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RecordBoundary } from '@/components/layout/RecordBoundary';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Button } from '@/components/ui/Button';
import { HeaderEditButton } from '@/components/ui/HeaderEditButton';
import { IconButton } from '@/components/ui/IconButton';
import type { TaskSummary } from '@/database/repositories/taskLists';
import { deleteTask, restoreTask } from '@/database/repositories/tasks';
import { useArchiveAction, useCompletionAction } from '@/hooks/useTaskActions';
import { useTaskQuery } from '@/hooks/useTaskQueries';
import { useUndoableMutation } from '@/hooks/useUndoableMutation';

import { TaskProperties } from './TaskProperties';
import type { ScreenProps } from '../navigation/types';

function TaskDetail({ task }: { task: TaskSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const completionAction = useCompletionAction(task);
  const archiveAction = useArchiveAction(task);
  const deleteMutation = useUndoableMutation({
    write: deleteTask,
    undo: restoreTask,
    successMessage: t('tasks.deleted'),
    onSuccess: () => navigation.goBack(),
  });

  return (
    <ScreenLayout
      title={t('tasks.detail')}
      headerActions={
        <>
          <IconButton
            icon="trash-outline"
            label={t('tasks.delete')}
            disabled={deleteMutation.isPending}
            onPress={() => deleteMutation.mutate(task.id)}
          />
          <HeaderEditButton onPress={() => navigation.navigate('TaskForm', { taskId: task.id })} />
        </>
      }
      footer={
        <>
          <Button variant="tonal" icon="archive-outline" style={styles.button} {...archiveAction} />
          <Button
            variant={task.done ? 'tonal' : 'primary'}
            icon={task.done ? 'arrow-undo-outline' : 'checkmark'}
            style={styles.button}
            {...completionAction}
          />
        </>
      }
    >
      <ScrollContent>
        <TaskProperties task={task} />
      </ScrollContent>
    </ScreenLayout>
  );
}

export function TaskDetailScreen({ route }: ScreenProps<'TaskDetail'>): ReactNode {
  const query = useTaskQuery(route.params.taskId);
  return <RecordBoundary query={query}>{(task) => <TaskDetail task={task} />}</RecordBoundary>;
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1 },
});
