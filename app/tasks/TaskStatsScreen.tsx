import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ProgressBar } from '@/components/charts/ProgressBar';
import { RecordBoundary } from '@/components/layout/RecordBoundary';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { StateMessage } from '@/components/layout/StateMessage';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Statistic, StatisticRow, StatisticTile } from '@/components/ui/Statistic';
import { SPACING } from '@/constants/tokens';
import type { TaskStatistics } from '@/database/repositories/taskStatistics';
import { useTaskStatisticsQuery } from '@/hooks/useTaskQueries';
import { formatNumber } from '@/utils/numberFormat';

import { CompletionChartCard } from './CompletionChartCard';

function TaskStatsContent({ statistics }: { statistics: TaskStatistics }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { completedCount, openCount, overdueCount } = statistics;
  const totalCount = completedCount + openCount;

  if (totalCount === 0) {
    return (
      <StateMessage
        icon="stats-chart-outline"
        message={t('tasks.statistics.empty')}
        action={{ label: t('tasks.add'), onPress: () => navigation.navigate('TaskForm', {}) }}
      />
    );
  }

  // Rounding down reserves 100% for the case that no task is open.
  const completedPercentage = Math.floor((completedCount * 100) / totalCount);
  return (
    <ScrollContent>
      <Card style={styles.rateCard}>
        <Statistic
          variant="amount"
          label={t('tasks.statistics.completionRate')}
          value={`${completedPercentage}%`}
        />
        <ProgressBar fraction={completedCount / totalCount} label={t('tasks.statistics.completionRate')} />
      </Card>
      <StatisticRow>
        <StatisticTile label={t('tasks.groups.completed')} value={formatNumber(completedCount)} />
        <StatisticTile label={t('tasks.open')} value={formatNumber(openCount)} />
        <StatisticTile
          label={t('tasks.groups.overdue')}
          value={formatNumber(overdueCount)}
          color={overdueCount > 0 ? 'dangerText' : 'text'}
        />
      </StatisticRow>
      <CompletionChartCard dailyCounts={statistics.dailyCounts} />
      <StatisticRow>
        <StatisticTile
          label={t('tasks.statistics.last7Days')}
          value={formatNumber(statistics.last7DaysCount)}
        />
        <StatisticTile
          label={t('tasks.statistics.last30Days')}
          value={formatNumber(statistics.last30DaysCount)}
        />
      </StatisticRow>
      <AppText variant="caption" color="textSecondary">
        {t('tasks.statistics.note')}
      </AppText>
    </ScrollContent>
  );
}

export function TaskStatsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useTaskStatisticsQuery();
  return (
    <ScreenLayout title={t('tasks.statistics.title')}>
      <RecordBoundary query={query}>
        {(statistics) => <TaskStatsContent statistics={statistics} />}
      </RecordBoundary>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  rateCard: { gap: SPACING.sm },
});
