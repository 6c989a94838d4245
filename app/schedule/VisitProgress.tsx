import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ProgressBar } from '@/components/charts/ProgressBar';
import { SplitRow } from '@/components/sales/SplitRow';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/tokens';
import type { Schedule } from '@/database/repositories/schedule';

export function VisitProgress({ schedule }: { schedule: Schedule }): ReactNode {
  const { t } = useTranslation();
  const visitedCount = schedule.visitedCustomers.totalCount;
  const remainingCount = schedule.plannedCustomers.totalCount + schedule.overdueCustomers.totalCount;
  if (visitedCount + remainingCount === 0) return null;

  return (
    <Card style={styles.card}>
      <SplitRow>
        <AppText variant="label">{t('schedule.counts.visited', { customerCount: visitedCount })}</AppText>
        <AppText variant="label" color={remainingCount === 0 ? 'successText' : 'textSecondary'}>
          {remainingCount === 0
            ? t('schedule.allVisited')
            : t('schedule.counts.remaining', { customerCount: remainingCount })}
        </AppText>
      </SplitRow>
      <ProgressBar
        fraction={visitedCount / (visitedCount + remainingCount)}
        height={6}
        label={t('schedule.progress')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, marginTop: SPACING.md, paddingVertical: SPACING.md },
});
