import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/forms/TextField';
import { FormLayout, useCloseForm } from '@/components/layout/FormLayout';
import { RecordBoundary } from '@/components/layout/RecordBoundary';
import { Button } from '@/components/ui/Button';
import type { Executor } from '@/database/Database';
import {
  deleteActionTemplate,
  findActionTemplate,
  restoreActionTemplate,
  saveActionTemplate,
} from '@/database/repositories/actionTemplates';
import { actionTemplateSchema, type ActionTemplateInput } from '@/domain/actionTemplate';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useDatabaseSnapshot } from '@/hooks/useDatabaseQuery';
import { useToast } from '@/hooks/useToast';
import { useUndoableMutation } from '@/hooks/useUndoableMutation';

import { TemplateCustomersField } from './TemplateCustomersField';
import type { ScreenProps } from '../navigation/types';

async function loadInitialValues(
  executor: Executor,
  templateId: string | undefined,
): Promise<ActionTemplateInput | null> {
  if (templateId === undefined) return { name: '', customerIds: [] };
  const template = await findActionTemplate(executor, templateId);
  return template && { name: template.name, customerIds: template.customerIds };
}

function DeleteTemplateButton({ templateId }: { templateId: string }): ReactNode {
  const { t } = useTranslation();
  const closeForm = useCloseForm();
  const deleteMutation = useUndoableMutation({
    write: deleteActionTemplate,
    undo: restoreActionTemplate,
    successMessage: t('actionLists.template.deleted'),
    onSuccess: closeForm,
  });
  return (
    <Button
      variant="dangerSurface"
      label={t('actionLists.template.delete')}
      isBusy={deleteMutation.isPending}
      onPress={() => deleteMutation.mutate(templateId)}
    />
  );
}

function ActionTemplateForm({
  templateId,
  initialValues,
}: {
  templateId: string | undefined;
  initialValues: ActionTemplateInput;
}): ReactNode {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const isNew = templateId === undefined;
  const form = useForm({ resolver: zodResolver(actionTemplateSchema), defaultValues: initialValues });
  const saveMutation = useDatabaseMutation(saveActionTemplate, () =>
    showSuccess(t('actionLists.template.saved')),
  );

  return (
    <FormLayout
      title={isNew ? t('actionLists.template.add') : t('actionLists.template.edit')}
      form={form}
      draftKey={`actionTemplate:${templateId ?? 'new'}`}
      onSubmit={(input) => saveMutation.mutateAsync({ ...input, id: templateId })}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('actionLists.template.name')}
        placeholder={t('actionLists.template.namePlaceholder')}
        autoFocus={isNew}
      />
      <TemplateCustomersField control={form.control} />
      {!isNew && <DeleteTemplateButton templateId={templateId} />}
    </FormLayout>
  );
}

export function ActionTemplateFormScreen({ route }: ScreenProps<'ActionTemplateForm'>): ReactNode {
  const { templateId } = route.params;
  const query = useDatabaseSnapshot((executor) => loadInitialValues(executor, templateId));
  return (
    <RecordBoundary query={query}>
      {(initialValues) => <ActionTemplateForm templateId={templateId} initialValues={initialValues} />}
    </RecordBoundary>
  );
}
