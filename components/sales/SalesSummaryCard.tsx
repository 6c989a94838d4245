import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { GRADIENT_COLORS, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/tokens';
import { useToday } from '@/contexts/TodayContext';
import type { SalesSummary } from '@/database/repositories/salesProgress';
import { countRemainingDays } from '@/domain/salesPeriod';
import { useDateFormatter } from '@/hooks/useLocale';
import { formatPercentage, formatYen } from '@/utils/numberFormat';

import { describeOrderCounts, describeRemainingAmount } from './salesText';
import { SplitRow } from './SplitRow';
import { ProgressBar } from '../charts/ProgressBar';
import { AppText } from '../ui/AppText';
import { TextButton } from '../ui/TextButton';

// A longer amount does not fit a 320 pt screen at the largest type size.
const MAX_LARGE_AMOUNT_LENGTH = 12;

interface SalesSummaryCardProps {
  summary: SalesSummary;
  /** Makes the target a button. */
  onEditTarget?(): void;
}

export function SalesSummaryCard({ summary, onEditTarget }: SalesSummaryCardProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { formatDateRange } = useDateFormatter();
  const { period, netSales, target, achievementRate, remainingAmount } = summary;
  const netSalesText = formatYen(netSales);
  const targetText = target === null ? null : t('progress.targetAmount', { amount: formatYen(target) });

  function describeRemainingDays(): string {
    const dayCount = countRemainingDays(period, today);
    if (dayCount !== null) return t('progress.daysLeft', { count: dayCount });
    return today > period.endDate ? t('progress.periodEnded') : t('progress.periodNotStarted');
  }

  return (
    <LinearGradient colors={GRADIENT_COLORS} start={[0, 0]} end={[1, 1]} style={styles.card}>
      <SplitRow>
        <AppText variant="label" color="onFill">
          {formatDateRange(period.startDate, period.endDate)}
        </AppText>
        <AppText variant="secondary" color="onFill">
          {describeRemainingDays()}
        </AppText>
      </SplitRow>
      <SplitRow>
        <AppText
          variant={netSalesText.length > MAX_LARGE_AMOUNT_LENGTH ? 'tabTitle' : 'amount'}
          color="onFill"
          isNumeric
        >
          {netSalesText}
        </AppText>
        <AppText
          aria-label={`${t('progress.achievementRate')}, ${formatPercentage(achievementRate)}`}
          variant="statistic"
          color="onFill"
          isNumeric
        >
          {formatPercentage(achievementRate)}
        </AppText>
      </SplitRow>
      <AppText variant="secondary" color="onFill" style={styles.orderCounts}>
        {describeOrderCounts(summary, t)}
      </AppText>
      <ProgressBar
        fraction={(achievementRate ?? 0) / 100}
        label={t('progress.achievementRate')}
        fillColor="onFill"
        trackColor="onFillTrack"
      />
      <SplitRow style={styles.targetRow}>
        {onEditTarget ? (
          <TextButton
            icon="create-outline"
            color="onFill"
            label={targetText ?? t('progress.setup.target')}
            accessibilityHint={t('progress.editTarget')}
            onPress={onEditTarget}
          />
        ) : (
          <AppText variant="secondary" color="onFill" style={styles.targetText}>
            {targetText ?? t('progress.noTarget')}
          </AppText>
        )}
        {remainingAmount !== null && (
          <AppText variant="label" color="onFill" style={styles.targetText}>
            {describeRemainingAmount(remainingAmount, t)}
          </AppText>
        )}
      </SplitRow>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.sheet, padding: SPACING.lg, paddingBottom: SPACING.xs },
  orderCounts: { marginBottom: SPACING.sm },
  targetText: { paddingVertical: SPACING.sm },
  targetRow: { minHeight: MIN_TOUCH_SIZE, alignItems: 'center', alignContent: 'center' },
});
