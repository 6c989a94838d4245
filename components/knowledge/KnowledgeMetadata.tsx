import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/tokens';
import type { KnowledgeSummary } from '@/database/repositories/knowledgeEntries';
import { useDateFormatter } from '@/hooks/useLocale';

import { AppText } from '../ui/AppText';

/** An entry's category and date of update. */
export function KnowledgeMetadata({ entry }: { entry: KnowledgeSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  return (
    <View style={styles.row}>
      {entry.category !== '' && (
        <AppText variant="label" color="primaryText" numberOfLines={1} style={styles.category}>
          {entry.category}
        </AppText>
      )}
      <AppText variant="caption" color="textSecondary" style={styles.date}>
        {t('knowledge.updatedOn', { date: formatDate(entry.updatedAt) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginTop: SPACING.xs },
  category: { flexShrink: 1 },
  date: { flexShrink: 0 },
});
