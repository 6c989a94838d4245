import { useNavigation } from '@react-navigation/native';
import { createContext, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRequiredContext } from '@/contexts/useRequiredContext';
import { useFormDraft } from '@/hooks/useFormDraft';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useLengthValidation } from '@/hooks/useLengthValidation';

import { ScreenLayout } from './ScreenLayout';
import { FormScrollView } from '../forms/FormScrollView';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

/** Deletes the draft, disables the leave confirmation and then calls `navigate`, which defaults to going back. */
type CloseForm = (navigate?: () => void) => void;

const CloseFormContext = createContext<CloseForm | null>(null);

/** For a child of `FormLayout` that ends the form without saving, such as a delete button. */
export function useCloseForm(): CloseForm {
  return useRequiredContext(CloseFormContext, 'CloseFormContext');
}

interface FormLayoutProps<Values extends FieldValues, Output, Result> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  /** Identifies the stored draft, such as `customer:new`. The form values must be JSON-serializable. */
  draftKey?: string;
  /** Fields that a draft keeps even when unchanged, because their defaults depend on when the form opens. */
  pinnedDraftFields?: (keyof Values)[];
  onSubmit(values: Output): Promise<Result>;
  /** Navigates after `onSubmit` resolves. The default is to go back. */
  onSaved?(result: Result): void;
  /** Shown before the save button. */
  footerContent?: ReactNode;
  children: ReactNode;
}

/** A form screen. It owns the pinned save button, the saving and failed states, the draft and the leave confirmation. */
export function FormLayout<Values extends FieldValues, Output, Result>({
  title,
  form,
  draftKey,
  pinnedDraftFields,
  onSubmit,
  onSaved,
  footerContent,
  children,
}: FormLayoutProps<Values, Output, Result>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty, isSubmitting, submitCount } = useFormState({ control: form.control });
  const [exit, setExit] = useState<{ navigate(): void } | null>(null);
  const isClosing = exit !== null;
  const draft = useFormDraft(form, isClosing ? undefined : draftKey, pinnedDraftFields);
  const leaveGuard = useLeaveGuard(isDirty && !isClosing);
  useLengthValidation(form);

  function closeForm(navigate = (): void => navigation.goBack()): void {
    draft.clearDraft();
    setExit({ navigate });
  }

  // The navigation must follow the render that disables the leave guard.
  const navigateAway = useEffectEvent(() => exit?.navigate());
  useEffect(() => {
    if (isClosing) navigateAway();
  }, [isClosing]);

  const submitForm = useFormSubmit(form, async (values) => {
    const result = await onSubmit(values);
    closeForm(onSaved && (() => onSaved(result)));
  });

  return (
    <ScreenLayout
      title={title}
      footer={
        <>
          {footerContent}
          <Button label={t('common.save')} isBusy={isSubmitting} onPress={submitForm} isFlexible />
        </>
      }
    >
      <FormScrollView submitCount={submitCount}>
        {draft.isOffered && (
          <Banner
            tone="warning"
            icon="document-text-outline"
            message={t('common.draftFound')}
            actions={[
              { label: t('common.discard'), onPress: draft.dismissOffer },
              { label: t('common.restoreDraft'), onPress: draft.restoreOffer },
            ]}
          />
        )}
        <CloseFormContext value={closeForm}>{children}</CloseFormContext>
      </FormScrollView>
      {leaveGuard.isConfirming && (
        <ConfirmSheet
          title={t('common.discardTitle')}
          message={t('common.discardMessage')}
          confirmLabel={t('common.discard')}
          cancelLabel={t('common.keepEditing')}
          onConfirm={() => closeForm(leaveGuard.confirmLeave)}
          onClose={leaveGuard.cancelLeave}
        />
      )}
    </ScreenLayout>
  );
}
