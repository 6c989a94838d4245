import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { useDatabase } from '@/contexts/DatabaseContext';
import { useServices } from '@/contexts/ServicesContext';
import type { HandbookDocument } from '@/database/schema';
import { useToast } from '@/hooks/useToast';
import { deleteDocumentWithFile } from '@/services/files/documentFiles';

interface DeleteDocumentSheetProps {
  document: HandbookDocument;
  onClose(): void;
}

/** Closes the screen after the deletion. */
export function DeleteDocumentSheet({ document, onClose }: DeleteDocumentSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const database = useDatabase();
  const { fileStore } = useServices();
  const { showSuccess, showError } = useToast();
  const deleteMutation = useMutation({
    mutationFn: () => deleteDocumentWithFile(database, fileStore, document),
    onSuccess() {
      showSuccess(t('handbook.deleted'));
      navigation.goBack();
    },
    onError: () => showError(t('common.writeFailed')),
  });

  return (
    <ConfirmSheet
      title={t('handbook.deleteTitle', { title: document.title })}
      message={t('handbook.deleteMessage')}
      confirmLabel={t('common.delete')}
      isBusy={deleteMutation.isPending}
      onConfirm={deleteMutation.mutate}
      onClose={onClose}
    />
  );
}
