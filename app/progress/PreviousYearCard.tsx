import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Statistic, StatisticRow } from '@/components/ui/Statistic';
import { SPACING, type ColorName } from '@/constants/tokens';
import type { SalesProgress } from '@/database/repositories/salesProgress';
import { calculatePercentage } from '@/domain/salesProgress';
import { useDateFormatter } from '@/hooks/useLocale';
import { formatPercentage, formatYen, formatYenDifference } from '@/utils/numberFormat';

function getDifferenceColor(difference: number): ColorName {
  if (difference === 0) return 'text';
  return difference > 0 ? 'successText' : 'dangerText';
}

export function listPreviousYearFigures(
  { summary, previousYear }: SalesProgress,
  t: TFunction,
): { label: string; value: string; color?: ColorName }[] {
  const difference = summary.netSales - previousYear.netSales;
  const ratio = calculatePercentage(summary.netSales, previousYear.netSales);
  const color = getDifferenceColor(difference);
  return [
    { label: t('progress.previousYear'), value: formatYen(previousYear.netSales) },
    { label: t('progress.difference'), value: formatYenDifference(difference), color },
    { label: t('progress.ratio'), value: formatPercentage(ratio), color: ratio === null ? undefined : color },
  ];
}

export function PreviousYearCard({ progress }: { progress: SalesProgress }): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useDateFormatter();
  const { startDate, endDate } = progress.previousYear.period;

  return (
    <Card style={styles.card}>
      <StatisticRow>
        {listPreviousYearFigures(progress, t).map((figure) => (
          <Statistic key={figure.label} {...figure} />
        ))}
      </StatisticRow>
      <AppText variant="caption" color="textSecondary">
        {t('progress.previousYearDates', { period: formatDateRange(startDate, endDate) })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingVertical: SPACING.md },
});
