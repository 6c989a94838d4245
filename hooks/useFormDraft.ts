import { useEffect, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useServices } from '@/contexts/ServicesContext';
import { deleteDraft, readDraft, writeDraft } from '@/services/draftStorage';

interface FormDraft {
  /** True while a draft from an earlier process awaits the user's decision. */
  isOffered: boolean;
  restoreOffer(): void;
  dismissOffer(): void;
  /** Deletes the stored draft after the form is saved or its changes are discarded. */
  clearDraft(): void;
}

// A draft duplicates what is on screen, so a storage failure must not interrupt typing.
function logDraftError(error: unknown): void {
  console.warn('Draft storage failed', error);
}

/** Stores the values of `form` on every change, and offers the draft found on mount. Inactive without `draftKey`. */
export function useFormDraft<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  draftKey: string | undefined,
): FormDraft {
  const { keyValueStore } = useServices();
  const [offeredValues, setOfferedValues] = useState<Values | null>(null);
  const { subscribe } = form;

  useEffect(() => {
    if (draftKey === undefined) return;
    readDraft<Values>(keyValueStore, draftKey).then(setOfferedValues, logDraftError);

    let hasWritten = false;
    return subscribe({
      formState: { values: true, isDirty: true },
      callback: ({ values, isDirty }) => {
        if (isDirty) {
          hasWritten = true;
          writeDraft(keyValueStore, draftKey, values).catch(logDraftError);
        } else if (hasWritten) {
          deleteDraft(keyValueStore, draftKey).catch(logDraftError);
        }
      },
    });
  }, [subscribe, draftKey, keyValueStore]);

  function clearDraft(): void {
    if (draftKey !== undefined) deleteDraft(keyValueStore, draftKey).catch(logDraftError);
  }

  return {
    isOffered: offeredValues !== null,
    restoreOffer() {
      // The current values supply any field that was added after the draft was stored.
      form.reset({ ...form.getValues(), ...offeredValues }, { keepDefaultValues: true });
      setOfferedValues(null);
    },
    dismissOffer() {
      // If the form has changed, the stored draft already holds the new input.
      if (!form.formState.isDirty) clearDraft();
      setOfferedValues(null);
    },
    clearDraft,
  };
}
