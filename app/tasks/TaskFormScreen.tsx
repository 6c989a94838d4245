import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormLayout } from '@/components/layout/FormLayout';
import { RecordBoundary } from '@/components/layout/RecordBoundary';
import type { Executor } from '@/database/Database';
import { findTask, saveTask } from '@/database/repositories/tasks';
import { BLANK_TASK, taskSchema, type TaskInput } from '@/domain/task';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useDatabaseSnapshot } from '@/hooks/useDatabaseQuery';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useToast } from '@/hooks/useToast';

import { TaskFormFields } from './TaskFormFields';
import type { ScreenProps, StackParamList } from '../navigation/types';

type TaskFormParams = StackParamList['TaskForm'];

async function loadInitialValues(executor: Executor, params: TaskFormParams): Promise<TaskInput | null> {
  if (params.taskId === undefined) {
    const { customerId = null, categoryId = null, important = false } = params;
    return { ...BLANK_TASK, customerId, categoryId, important };
  }

  const task = await findTask(executor, params.taskId);
  if (task === null) return null;
  const { title, customerId, categoryId, priority, important, dueAt, reminderAt, repeat, done, completedAt } =
    task;
  return { title, customerId, categoryId, priority, important, dueAt, reminderAt, repeat, done, completedAt };
}

function TaskForm({
  params: { taskId, customerId },
  initialValues,
}: {
  params: TaskFormParams;
  initialValues: TaskInput;
}): ReactNode {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const { requestPermission } = useNotificationPermission();
  const isNew = taskId === undefined;
  const form = useForm({ resolver: zodResolver(taskSchema), defaultValues: initialValues });

  const saveMutation = useDatabaseMutation(saveTask, () => {
    showSuccess(t('tasks.saved'));
    requestPermission();
  });

  return (
    <FormLayout
      title={isNew ? t('tasks.add') : t('tasks.edit')}
      form={form}
      draftKey={`task:${taskId ?? `new:${customerId ?? ''}`}`}
      onSubmit={(input) => saveMutation.mutateAsync({ ...input, id: taskId })}
    >
      <TaskFormFields form={form} isNew={isNew} />
    </FormLayout>
  );
}

export function TaskFormScreen({ route: { params } }: ScreenProps<'TaskForm'>): ReactNode {
  const query = useDatabaseSnapshot((executor) => loadInitialValues(executor, params));
  return (
    <RecordBoundary query={query}>
      {(initialValues) => <TaskForm params={params} initialValues={initialValues} />}
    </RecordBoundary>
  );
}
