import { useEffect } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { MAX_NAME_LENGTH } from '@/constants/limits';

/**
 * Validates a field while it is typed, once its text exceeds the smallest length limit. Shorter input is
 * validated on save, because text is often invalid in the middle of IME composition.
 */
export function useLengthValidation<Values extends FieldValues, Output>({
  subscribe,
  getValues,
  getFieldState,
  trigger,
}: UseFormReturn<Values, unknown, Output>): void {
  useEffect(() => {
    function validateLongText(name: FieldPath<Values>): void {
      const value: unknown = getValues(name);
      const isLong = typeof value === 'string' && value.length > MAX_NAME_LENGTH;
      if (isLong || getFieldState(name).invalid) trigger(name);
    }

    return subscribe({
      formState: { values: true },
      callback: ({ name, type }) => {
        if (type === 'change') validateLongText(name as FieldPath<Values>);
      },
    });
  }, [subscribe, getValues, getFieldState, trigger]);
}
