import { useTranslation } from 'react-i18next';

import { revertTaskState, setTaskArchived, setTaskDone } from '@/database/repositories/tasks';
import type { Task } from '@/database/schema';

import type { LabeledAction } from './useToast';
import { useUndoableMutation } from './useUndoableMutation';

/** Returns the undoable action that completes an open task or reopens a completed one. */
export function useCompletionAction({
  id,
  done,
  repeat,
}: Pick<Task, 'id' | 'done' | 'repeat'>): LabeledAction {
  const { t } = useTranslation();
  const actionName = done ? 'reopen' : 'complete';
  const mutation = useUndoableMutation({
    write: setTaskDone,
    undo: revertTaskState,
    successMessage:
      repeat !== null && !done ? t('tasks.results.completeRepeating') : t(`tasks.results.${actionName}`),
  });
  return { label: t(`tasks.actions.${actionName}`), onPress: () => mutation.mutate({ id, done: !done }) };
}

/** Returns the undoable action that archives a task or unarchives an archived one. */
export function useArchiveAction({ id, archived }: Pick<Task, 'id' | 'archived'>): LabeledAction {
  const { t } = useTranslation();
  const actionName = archived ? 'unarchive' : 'archive';
  const mutation = useUndoableMutation({
    write: setTaskArchived,
    undo: revertTaskState,
    successMessage: t(`tasks.results.${actionName}`),
  });
  return {
    label: t(`tasks.actions.${actionName}`),
    onPress: () => mutation.mutate({ id, archived: !archived }),
  };
}
