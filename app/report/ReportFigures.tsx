import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ProgressBar } from '@/components/charts/ProgressBar';
import { AmountText } from '@/components/sales/AmountText';
import { describeRemainingAmount } from '@/components/sales/salesText';
import { SplitRow } from '@/components/sales/SplitRow';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Statistic, StatisticRow } from '@/components/ui/Statistic';
import { SPACING } from '@/constants/tokens';
import type { DailyReport } from '@/database/repositories/dailyReport';
import { useDateFormatter } from '@/hooks/useLocale';
import { formatNumber, formatPercentage, formatYen } from '@/utils/numberFormat';

export function DayTotalsCard({ report: { activities, daySales } }: { report: DailyReport }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.totals}>
      <StatisticRow>
        <Statistic
          variant="statistic"
          label={t('report.activityCount')}
          value={formatNumber(activities.length)}
        />
        <Statistic
          variant="statistic"
          label={t('report.sections.sale')}
          value={formatNumber(daySales.saleCount)}
        />
        <Statistic
          variant="statistic"
          label={t('progress.netSales')}
          value={formatYen(daySales.netSales)}
          color={daySales.netSales < 0 ? 'dangerText' : 'primaryText'}
        />
      </StatisticRow>
    </Card>
  );
}

/** The period's results as of the report's date. */
export function PeriodProgressCard({ report }: { report: DailyReport }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDateRange } = useDateFormatter();
  const { period, netSales, target, achievementRate, remainingAmount } = report.periodSales;

  return (
    <Card style={styles.card}>
      <SplitRow>
        <AppText variant="label" color="textSecondary">
          {formatDateRange(period.startDate, period.endDate)}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {t('report.asOf', { date: formatDate(report.date) })}
        </AppText>
      </SplitRow>
      <SplitRow>
        <AmountText variant="statistic" amount={netSales} />
        <AppText variant="statistic" color="primaryText" isNumeric>
          {formatPercentage(achievementRate)}
        </AppText>
      </SplitRow>
      <ProgressBar fraction={(achievementRate ?? 0) / 100} label={t('progress.achievementRate')} />
      <SplitRow>
        <AppText variant="secondary" color="textSecondary">
          {target === null
            ? t('progress.noTarget')
            : t('progress.targetAmount', { amount: formatYen(target) })}
        </AppText>
        {remainingAmount !== null && (
          <AppText variant="label">{describeRemainingAmount(remainingAmount, t)}</AppText>
        )}
      </SplitRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  totals: { paddingVertical: SPACING.md },
  card: { gap: SPACING.sm },
});
