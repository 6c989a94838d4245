import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Write } from '@/database/Database';

import { useDatabaseMutation } from './useDatabaseMutation';
import { useToast } from './useToast';

interface UndoableMutationOptions<Input, Snapshot> {
  /** Returns the snapshot that `undo` needs, such as the deleted row. */
  write: Write<Input, Snapshot>;
  undo: Write<Snapshot, unknown>;
  successMessage: string;
  onSuccess?(): void;
}

/** A `useDatabaseMutation` whose success toast has an Undo button. Undo works after the screen has closed. */
export function useUndoableMutation<Input, Snapshot>({
  write,
  undo,
  successMessage,
  onSuccess,
}: UndoableMutationOptions<Input, Snapshot>): UseMutationResult<Snapshot, Error, Input> {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const undoMutation = useDatabaseMutation(undo);

  return useDatabaseMutation(write, (snapshot) => {
    showSuccess(successMessage, [{ label: t('common.undo'), onPress: () => undoMutation.mutate(snapshot) }]);
    onSuccess?.();
  });
}
