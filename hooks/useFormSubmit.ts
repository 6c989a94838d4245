import { useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';

import { useToast } from './useToast';

/**
 * Returns the save handler of `form`. Presses are ignored while `onSubmit` is pending and after it has
 * resolved. If it rejects, the form keeps its values, an error toast appears and the user can save again.
 */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  onSubmit: (values: Output) => Promise<void>,
): () => Promise<void> {
  const { t } = useTranslation();
  const { playHaptic } = useServices();
  const { showError } = useToast();
  const isLockedRef = useRef(false);

  function handleInvalid(): void {
    isLockedRef.current = false;
    playHaptic('error');
  }

  async function handleValid(values: Output): Promise<void> {
    try {
      await onSubmit(values);
    } catch {
      isLockedRef.current = false;
      showError(t('common.saveFailed'));
    }
  }

  return async () => {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    await form.handleSubmit(handleValid, handleInvalid)();
  };
}
