import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartCard } from '@/components/charts/ChartCard';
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
    <ChartCard
      label={t('tasks.statistics.chartTitle')}
      columns={columns}
      selectedIndex={selectedIndex}
      onSelect={setSelectedIndex}
      formatGridValue={formatNumber}
    />
  );
}
