import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/forms/ChoiceField';
import { TextField } from '@/components/forms/TextField';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { FormSheet } from '@/components/sheets/FormSheet';
import { TextButton } from '@/components/ui/TextButton';
import {
  deleteCustomField,
  saveCustomField,
  type CustomFieldUsage,
} from '@/database/repositories/customFields';
import { createCustomFieldSchema, CUSTOM_FIELD_TYPES } from '@/domain/customField';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';

interface CustomFieldSheetProps {
  /** Undefined for a new field. */
  field: CustomFieldUsage | undefined;
  otherLabels: string[];
  onClose(): void;
}

export function CustomFieldSheet({ field, otherLabels, onClose }: CustomFieldSheetProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const saveMutation = useDatabaseMutation(saveCustomField);
  const deleteMutation = useDatabaseMutation(deleteCustomField, onClose);
  const form = useForm({
    resolver: zodResolver(createCustomFieldSchema(otherLabels)),
    defaultValues: { label: field?.label ?? '', type: field?.type ?? 'text' },
  });
  const hasValues = field !== undefined && field.valueCount > 0;

  if (field && isConfirmingDelete) {
    return (
      <ConfirmSheet
        title={t('customFields.deleteTitle', { label: field.label })}
        message={t('customFields.deleteMessage', { count: field.valueCount })}
        confirmLabel={t('common.delete')}
        isBusy={deleteMutation.isPending}
        onConfirm={() => deleteMutation.mutate(field.id)}
        onClose={() => setIsConfirmingDelete(false)}
      />
    );
  }
  return (
    <FormSheet
      title={field ? t('customFields.edit') : t('customFields.add')}
      form={form}
      onSubmit={(input) => saveMutation.mutateAsync({ ...input, id: field?.id })}
      onClose={onClose}
    >
      <TextField control={form.control} name="label" label={t('customFields.label')} autoFocus={!field} />
      <ChoiceField
        control={form.control}
        name="type"
        label={t('customFields.type')}
        hint={hasValues ? t('customFields.typeLocked') : undefined}
        disabled={hasValues}
        options={CUSTOM_FIELD_TYPES.map((value) => ({ value, label: t(`customFields.types.${value}`) }))}
      />
      {field && (
        <TextButton
          color="dangerText"
          label={t('customFields.delete')}
          onPress={() => setIsConfirmingDelete(true)}
        />
      )}
    </FormSheet>
  );
}
