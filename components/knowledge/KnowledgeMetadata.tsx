import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/tokens';
import type { KnowledgeSummary } from '@/database/repositories/knowledgeEntries';
import { useDateFormatter } from '@/hooks/useLocale';

import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';

/** An entry's category and date of update. */
export function KnowledgeMetadata({ entry }: { entry: KnowledgeSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  return (
    <View style={styles.row}>
      {entry.category !== '' && (
        <View style={styles.category}>
          <Badge tone="primary" label={entry.category} />
        </View>
      )}
      <AppText variant="caption" color="textSecondary">
        {t('knowledge.updatedOn', { date: formatDate(entry.updatedAt) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm, marginTop: 6 },
  category: { maxWidth: '100%' },
});
