import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormLayout } from '@/components/layout/FormLayout';
import { useDatabase } from '@/contexts/DatabaseContext';
import { useServices } from '@/contexts/ServicesContext';
import { documentSchema, type DocumentInput } from '@/domain/document';
import { useToast } from '@/hooks/useToast';
import { addDocumentWithFile, discardPickedFile } from '@/services/files/documentFiles';

import { DocumentFormFields } from './DocumentFormFields';
import type { ScreenProps } from '../navigation/types';

export function NewDocumentScreen({ route }: ScreenProps<'NewDocument'>): ReactNode {
  const { file, suggestedValues } = route.params;
  const { t } = useTranslation();
  const database = useDatabase();
  const services = useServices();
  const { showSuccess } = useToast();
  const form = useForm({
    resolver: zodResolver(documentSchema),
    defaultValues: { ...suggestedValues, title: '' },
  });
  const { setValue } = form;

  // The title is entered as a change, so that closing the form asks before it discards a new photo.
  useEffect(
    () => setValue('title', suggestedValues.title, { shouldDirty: true }),
    [setValue, suggestedValues.title],
  );

  useEffect(() => {
    return () => {
      discardPickedFile(services.fileStore, file);
    };
  }, [services, file]);

  async function saveDocument(input: DocumentInput): Promise<void> {
    await addDocumentWithFile(database, services, input, file);
    showSuccess(t('handbook.added'));
  }

  return (
    <FormLayout title={t('handbook.add')} form={form} onSubmit={saveDocument}>
      <DocumentFormFields
        control={form.control}
        uri={file.uri}
        fileName={file.name}
        mimeType={file.mimeType}
      />
    </FormLayout>
  );
}
