import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ZoomableImage } from '@/components/handbook/ZoomableImage';
import { StateMessage } from '@/components/layout/StateMessage';
import { useServices } from '@/contexts/ServicesContext';
import type { HandbookDocument } from '@/database/schema';
import { isImageType, PDF_MIME_TYPE } from '@/domain/document';
import { useThemeColors } from '@/hooks/useThemeColors';

interface DocumentViewerProps {
  document: HandbookDocument;
  uri: string;
  /** The fallback when no other app opens the file directly. */
  onShare(): void;
}

/** Shows an image or a PDF where the platform can, and otherwise offers to open the file in another app. */
export function DocumentViewer({
  document: { title, mimeType },
  uri,
  onShare,
}: DocumentViewerProps): ReactNode {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const { PdfView, openFileExternally } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  const openMutation = useMutation({
    async mutationFn() {
      if (!(await openFileExternally(uri, mimeType))) onShare();
    },
  });
  const InlineView = isImageType(mimeType) ? ZoomableImage : mimeType === PDF_MIME_TYPE && PdfView;

  function openFile(): void {
    if (!openMutation.isPending) openMutation.mutate();
  }

  if (!InlineView || hasFailed) {
    return (
      <StateMessage
        icon="document-text-outline"
        message={hasFailed ? t('handbook.previewFailed') : t('handbook.opensExternally')}
        action={{ label: t('handbook.openFile'), onPress: openFile }}
        secondaryAction={
          hasFailed ? { label: t('common.retry'), onPress: () => setHasFailed(false) } : undefined
        }
      />
    );
  }
  return (
    <View style={[styles.viewer, { backgroundColor: colors.border }]}>
      <InlineView uri={uri} title={title} onError={() => setHasFailed(true)} />
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, minHeight: 280 },
});
