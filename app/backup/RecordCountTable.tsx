import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SPACING } from '@/constants/tokens';
import {
  actionTemplates,
  activities,
  customers,
  documents,
  knowledgeEntries,
  orders,
  products,
  tasks,
  type RowCounts,
} from '@/database/schema';
import { getEntryName } from '@/services/backup/BackupTable';
import { formatNumber } from '@/utils/numberFormat';

const RECORD_KINDS = [
  { name: 'customers', table: customers },
  { name: 'activities', table: activities },
  { name: 'orders', table: orders },
  { name: 'products', table: products },
  { name: 'tasks', table: tasks },
  { name: 'actionLists', table: actionTemplates },
  { name: 'documents', table: documents },
  { name: 'knowledge', table: knowledgeEntries },
] as const;

function CountRow({
  label,
  currentCount,
  newCount,
}: {
  label: string;
  currentCount: number;
  newCount: number;
}): ReactNode {
  const { t } = useTranslation();
  const isDecrease = newCount < currentCount;
  return (
    <View
      accessible
      aria-label={t('backup.countComparison', { label, currentCount, newCount })}
      style={styles.row}
    >
      <AppText style={styles.label}>{label}</AppText>
      <View style={styles.count}>
        <AppText color="textSecondary" isNumeric>
          {formatNumber(currentCount)}
        </AppText>
      </View>
      <View style={styles.count}>
        {isDecrease && <Icon name="alert-circle-outline" size={14} color="dangerText" />}
        <AppText variant="section" color={isDecrease ? 'dangerText' : 'text'} isNumeric>
          {formatNumber(newCount)}
        </AppText>
      </View>
    </View>
  );
}

interface RecordCountTableProps {
  currentRowCounts: RowCounts;
  newRowCounts: RowCounts;
}

export function RecordCountTable({ currentRowCounts, newRowCounts }: RecordCountTableProps): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <View aria-hidden style={styles.row}>
        {[t('backup.currentColumn'), t('backup.newColumn')].map((heading) => (
          <View key={heading} style={styles.count}>
            <AppText variant="label" color="textSecondary">
              {heading}
            </AppText>
          </View>
        ))}
      </View>
      {RECORD_KINDS.map(({ name, table }) => (
        <CountRow
          key={name}
          label={t(`backup.records.${name}`)}
          currentCount={currentRowCounts[getEntryName(table)] ?? 0}
          newCount={newRowCounts[getEntryName(table)] ?? 0}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  label: { flex: 1 },
  count: {
    minWidth: '26%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
  },
});
