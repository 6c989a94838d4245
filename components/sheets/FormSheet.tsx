import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useToast } from '@/hooks/useToast';

import { Sheet } from './Sheet';
import { Button } from '../ui/Button';

interface FormSheetProps<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  /** The sheet closes when it resolves, and keeps its input when it rejects. */
  onSubmit(values: Output): Promise<unknown>;
  onClose(): void;
  children: ReactNode;
}

/** A form of one or two fields in a sheet. */
export function FormSheet<Values extends FieldValues, Output>({
  title,
  form,
  onSubmit,
  onClose,
  children,
}: FormSheetProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const submitForm = useFormSubmit(form, async (values) => {
    await onSubmit(values);
    showSuccess(t('common.saved'));
    onClose();
  });

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.save')} isBusy={form.formState.isSubmitting} onPress={submitForm} />}
    >
      {children}
    </Sheet>
  );
}
