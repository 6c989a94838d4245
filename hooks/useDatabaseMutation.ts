import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useDatabase } from '@/contexts/DatabaseContext';
import { useServices } from '@/contexts/ServicesContext';
import type { Write } from '@/database/Database';

import { useToast } from './useToast';

/** Runs the repository function `write` in a transaction. A failure rolls back and shows an error toast. */
export function useDatabaseMutation<Input, Result>(
  write: Write<Input, Result>,
  onSuccess?: (result: Result, input: Input) => void,
): UseMutationResult<Result, Error, Input> {
  const { t } = useTranslation();
  const database = useDatabase();
  const { generateId } = useServices();
  const { showError } = useToast();

  return useMutation({
    mutationFn: (input) =>
      database.runTransaction((executor) => write(executor, input, { now: new Date(), generateId })),
    onSuccess,
    onError: () => showError(t('common.writeFailed')),
  });
}
