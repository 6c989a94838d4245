import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TextField } from '@/components/forms/TextField';
import { FormLayout } from '@/components/layout/FormLayout';
import { RecordBoundary } from '@/components/layout/RecordBoundary';
import { findKnowledgeEntry, saveKnowledgeEntry } from '@/database/repositories/knowledgeEntries';
import { knowledgeEntrySchema, type KnowledgeEntryInput } from '@/domain/knowledgeEntry';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useDatabaseSnapshot } from '@/hooks/useDatabaseQuery';
import { useToast } from '@/hooks/useToast';

import { KnowledgeCategoryField } from './KnowledgeCategoryField';
import type { ScreenProps } from '../navigation/types';

interface KnowledgeFormProps {
  entryId: string | undefined;
  initialValues: KnowledgeEntryInput;
}

function KnowledgeForm({ entryId, initialValues }: KnowledgeFormProps): ReactNode {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const form = useForm({ resolver: zodResolver(knowledgeEntrySchema), defaultValues: initialValues });
  const saveMutation = useDatabaseMutation(saveKnowledgeEntry, () => showSuccess(t('common.saved')));

  return (
    <FormLayout
      title={entryId === undefined ? t('knowledge.add') : t('knowledge.edit')}
      form={form}
      draftKey={`knowledge:${entryId ?? 'new'}`}
      onSubmit={(input) => saveMutation.mutateAsync({ ...input, id: entryId })}
    >
      <TextField
        control={form.control}
        name="title"
        label={t('knowledge.fields.title')}
        placeholder={t('knowledge.placeholders.title')}
      />
      <KnowledgeCategoryField form={form} />
      <TextField
        control={form.control}
        name="body"
        label={t('knowledge.fields.body')}
        placeholder={t('knowledge.placeholders.body')}
        multiline
        style={styles.body}
      />
    </FormLayout>
  );
}

export function KnowledgeFormScreen({ route }: ScreenProps<'KnowledgeForm'>): ReactNode {
  const { entryId, category = '' } = route.params;
  const query = useDatabaseSnapshot(async (executor) => {
    if (entryId === undefined) return { title: '', category, body: '' };
    const entry = await findKnowledgeEntry(executor, entryId);
    return entry && { title: entry.title, category: entry.category, body: entry.body };
  });
  return (
    <RecordBoundary query={query}>
      {(initialValues) => <KnowledgeForm entryId={entryId} initialValues={initialValues} />}
    </RecordBoundary>
  );
}

const styles = StyleSheet.create({
  body: { minHeight: 220 },
});
