import { useEffect, useEffectEvent, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useServices } from '@/contexts/ServicesContext';
import { deleteDraft, listDrafts, writeDraft, type StoredDraft } from '@/services/draftStorage';

interface FormDraft {
  /** True while a draft from an earlier process awaits the user's decision. */
  isOffered: boolean;
  restoreOffer(): void;
  dismissOffer(): void;
  /** Deletes the draft of the current input after it is saved or discarded. Unanswered offers are kept. */
  clearDraft(): void;
}

// A draft duplicates what is on screen, so a storage failure must not interrupt typing.
function logDraftError(error: unknown): void {
  console.warn('Draft storage failed', error);
}

/**
 * Stores the changed fields of `form` on every change, and offers the drafts found on mount, newest first.
 * Unchanged fields are left out, so that restoring does not revert a later change to the record; `pinnedFields`
 * are the exceptions. Inactive without `draftKey`.
 */
export function useFormDraft<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  draftKey: string | undefined,
  pinnedFields: (keyof Values)[] = [],
): FormDraft {
  const { keyValueStore } = useServices();
  const [openedAt] = useState(() => new Date().toISOString());
  const [offers, setOffers] = useState<StoredDraft[]>([]);
  const [offer, ...olderOffers] = offers;
  const { subscribe } = form;

  function removeDraft(draftOpenedAt: string): void {
    if (draftKey !== undefined) deleteDraft(keyValueStore, draftKey, draftOpenedAt).catch(logDraftError);
  }

  const storeValues = useEffectEvent((key: string) => {
    // The notification's own values are outdated if an earlier subscriber has changed another field.
    const values = form.getValues();
    const defaultValues: FieldValues = form.formState.defaultValues ?? {};
    const changedFields = Object.keys(values).filter(
      (name) => JSON.stringify(values[name]) !== JSON.stringify(defaultValues[name]),
    );
    if (changedFields.length === 0) return removeDraft(openedAt);

    const draftValues = Object.fromEntries(
      [...changedFields, ...pinnedFields].map((name) => [name, values[name]]),
    );
    writeDraft(keyValueStore, key, { openedAt, values: draftValues }).catch(logDraftError);
  });

  useEffect(() => {
    if (draftKey === undefined) return;
    listDrafts(keyValueStore, draftKey).then(setOffers, logDraftError);
    return subscribe({
      formState: { values: true },
      callback: () => storeValues(draftKey),
    });
  }, [subscribe, draftKey, keyValueStore]);

  function dismissOffer(): void {
    if (offer) removeDraft(offer.openedAt);
    setOffers(olderOffers);
  }

  return {
    isOffered: offer !== undefined,
    restoreOffer() {
      // The reset stores the restored values as the current draft before the offered one is deleted.
      form.reset({ ...form.getValues(), ...offer?.values }, { keepDefaultValues: true });
      dismissOffer();
    },
    dismissOffer,
    clearDraft: () => removeDraft(openedAt),
  };
}
