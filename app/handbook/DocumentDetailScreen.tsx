import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { QueryFallback } from '@/components/layout/QueryFallback';
import { RecordBoundary } from '@/components/layout/RecordBoundary';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { StateMessage } from '@/components/layout/StateMessage';
import { Button } from '@/components/ui/Button';
import { HeaderEditButton } from '@/components/ui/HeaderEditButton';
import { IconButton } from '@/components/ui/IconButton';
import { useServices } from '@/contexts/ServicesContext';
import type { DocumentSummary } from '@/database/repositories/documents';
import { useDocumentQuery, useFileUriQuery } from '@/hooks/useDocumentQueries';
import { useToast, type LabeledAction } from '@/hooks/useToast';
import { shareDocumentFile } from '@/services/files/documentFiles';

import { DeleteDocumentSheet } from './DeleteDocumentSheet';
import { DocumentHeading } from './DocumentHeading';
import { DocumentViewer } from './DocumentViewer';
import type { ScreenProps } from '../navigation/types';

function DocumentDetail({ document }: { document: DocumentSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const { showError } = useToast();
  const uriQuery = useFileUriQuery(document.filePath);
  const uri = uriQuery.data;
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const shareMutation = useMutation({
    mutationFn: () => shareDocumentFile(services, document),
    onError: () => showError(t('handbook.shareFailed')),
  });
  const deleteAction: LabeledAction = {
    label: t('handbook.delete'),
    onPress: () => setIsConfirmingDelete(true),
  };

  return (
    <ScreenLayout
      title=""
      headerActions={
        <>
          <IconButton icon="trash-outline" {...deleteAction} />
          <HeaderEditButton
            onPress={() => navigation.navigate('EditDocument', { documentId: document.id })}
          />
        </>
      }
      footer={
        <Button
          icon="share-outline"
          label={t('common.share')}
          disabled={!uri}
          isBusy={shareMutation.isPending}
          onPress={shareMutation.mutate}
          style={styles.fill}
        />
      }
    >
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.fill}>
        <DocumentHeading document={document} />
        {uri === undefined && <QueryFallback query={uriQuery} />}
        {uri === null && (
          <StateMessage
            icon="alert-circle-outline"
            tone="danger"
            message={t('handbook.fileMissingMessage')}
            action={deleteAction}
          />
        )}
        {typeof uri === 'string' && (
          <DocumentViewer document={document} uri={uri} onShare={shareMutation.mutate} />
        )}
      </ScrollView>
      {isConfirmingDelete && (
        <DeleteDocumentSheet document={document} onClose={() => setIsConfirmingDelete(false)} />
      )}
    </ScreenLayout>
  );
}

export function DocumentDetailScreen({ route }: ScreenProps<'DocumentDetail'>): ReactNode {
  const query = useDocumentQuery(route.params.documentId);
  return (
    <RecordBoundary query={query}>{(document) => <DocumentDetail document={document} />}</RecordBoundary>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
});
