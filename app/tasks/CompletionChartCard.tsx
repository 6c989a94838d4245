import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SignedColumnChart } from '@/components/charts/SignedColumnChart';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/tokens';
import type { DailyCompletionCount } from '@/database/repositories/taskStatistics';
import { useDateFormatter } from '@/hooks/useLocale';
import { formatNumber } from '@/utils/numberFormat';
import { joinDetails } from '@/utils/text';

const LABEL_INTERVAL_DAYS = 7;

export function CompletionChartCard({ dailyCounts }: { dailyCounts: DailyCompletionCount[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDateWithWeekday, formatPattern } = useDateFormatter();
  const todayIndex = dailyCounts.length - 1;
  const [selectedIndex, setSelectedIndex] = useState(todayIndex);
  const columns = dailyCounts.map(({ date, count }, dayIndex) => ({
    value: count,
    label: (todayIndex - dayIndex) % LABEL_INTERVAL_DAYS === 0 ? formatPattern(date, 'M/d') : undefined,
    description: joinDetails([formatDateWithWeekday(date), t('tasks.taskCount', { count })]),
  }));

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="section">
          {t('tasks.statistics.chartTitle')}
        </AppText>
        <AppText variant="label" color="textSecondary" isNumeric>
          {columns[selectedIndex]?.description}
        </AppText>
      </View>
      <SignedColumnChart
        label={t('tasks.statistics.chartTitle')}
        columns={columns}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
        formatGridValue={formatNumber}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
