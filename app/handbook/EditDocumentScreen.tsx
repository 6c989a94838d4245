import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormLayout } from '@/components/layout/FormLayout';
import { RecordBoundary } from '@/components/layout/RecordBoundary';
import { findDocument, updateDocument } from '@/database/repositories/documents';
import type { HandbookDocument } from '@/database/schema';
import { documentSchema } from '@/domain/document';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useDatabaseSnapshot } from '@/hooks/useDatabaseQuery';
import { useFileUriQuery } from '@/hooks/useDocumentQueries';
import { useToast } from '@/hooks/useToast';

import { DocumentFormFields } from './DocumentFormFields';
import type { ScreenProps } from '../navigation/types';

function EditDocumentForm({ document }: { document: HandbookDocument }): ReactNode {
  const { id, title, category, customerId, filePath, mimeType } = document;
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const uri = useFileUriQuery(filePath).data;
  const form = useForm({
    resolver: zodResolver(documentSchema),
    defaultValues: { title, category, customerId },
  });
  const saveMutation = useDatabaseMutation(updateDocument, () => showSuccess(t('common.saved')));

  return (
    <FormLayout
      title={t('handbook.edit')}
      form={form}
      draftKey={`document:${id}`}
      onSubmit={(input) => saveMutation.mutateAsync({ ...input, id })}
    >
      <DocumentFormFields control={form.control} uri={uri} fileName={filePath} mimeType={mimeType} />
    </FormLayout>
  );
}

export function EditDocumentScreen({ route }: ScreenProps<'EditDocument'>): ReactNode {
  const query = useDatabaseSnapshot((executor) => findDocument(executor, route.params.documentId));
  return (
    <RecordBoundary query={query}>{(document) => <EditDocumentForm document={document} />}</RecordBoundary>
  );
}
