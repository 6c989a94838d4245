import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CARD_SHADOW, RADIUS, SPACING } from '@/constants/tokens';
import type { DocumentSummary } from '@/database/repositories/documents';
import { useFileUriQuery } from '@/hooks/useDocumentQueries';
import { useThemeColors } from '@/hooks/useThemeColors';

import { describeDocument } from './describeDocument';
import { FileThumbnail } from './FileThumbnail';
import { AppText } from '../ui/AppText';
import { HighlightedText } from '../ui/HighlightedText';
import { Touchable } from '../ui/Touchable';

interface DocumentCardProps {
  document: DocumentSummary;
  searchText?: string;
}

export function DocumentCard({ document, searchText = '' }: DocumentCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useThemeColors();
  const uri = useFileUriQuery(document.filePath).data;
  const subtitle = describeDocument(document, t);

  return (
    <Touchable
      onPress={() => navigation.navigate('DocumentDetail', { documentId: document.id })}
      style={[styles.card, { backgroundColor: colors.surface }]}
    >
      <FileThumbnail
        uri={uri}
        fileName={document.filePath}
        mimeType={document.mimeType}
        style={styles.thumbnail}
      />
      <View style={styles.text}>
        <AppText variant="section" numberOfLines={2}>
          <HighlightedText text={document.title} searchText={searchText} />
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          <HighlightedText text={subtitle} searchText={searchText} />
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, borderRadius: RADIUS.card, boxShadow: CARD_SHADOW },
  thumbnail: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  text: { paddingHorizontal: SPACING.md, paddingVertical: 10 },
});
