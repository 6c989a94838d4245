import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { VisitPlanSheet } from '@/components/customers/VisitPlanSheet';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Statistic, StatisticRow } from '@/components/ui/Statistic';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/tokens';
import { useToday } from '@/contexts/TodayContext';
import type { CustomerOverview } from '@/database/repositories/customerOverview';
import { useDateFormatter } from '@/hooks/useLocale';
import { countDaysBetween } from '@/utils/isoDate';
import { formatYen } from '@/utils/numberFormat';

import { CustomerProperties } from './CustomerProperties';

export function CustomerSummaryCard({ overview }: { overview: CustomerOverview }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { formatDate } = useDateFormatter();
  const [isPlanSheetOpen, setIsPlanSheetOpen] = useState(false);
  const { lastVisitAt, nextVisitDate } = overview.customer;
  const isOverdue = nextVisitDate !== null && nextVisitDate < today;

  function formatPlan(): string {
    if (nextVisitDate === null) return t('customers.row.noPlan');
    if (isOverdue) return t('customers.row.daysLate', { count: countDaysBetween(nextVisitDate, today) });
    return nextVisitDate === today ? t('common.today') : formatDate(nextVisitDate);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.statistics}>
        <StatisticRow>
          <Statistic
            label={t('customers.summary.lastVisit')}
            value={lastVisitAt ? formatDate(lastVisitAt) : t('customers.row.notVisited')}
          />
          <Touchable
            aria-label={`${t('customers.summary.nextVisit')}, ${formatPlan()}`}
            onPress={() => setIsPlanSheetOpen(true)}
            style={styles.plan}
          >
            <Statistic
              label={t('customers.summary.nextVisit')}
              value={formatPlan()}
              color={isOverdue ? 'dangerText' : 'primaryText'}
            />
            <View style={styles.planIcon}>
              <Icon name="chevron-down" size={14} color="textSecondary" />
            </View>
          </Touchable>
          <Statistic label={t('customers.summary.periodSales')} value={formatYen(overview.periodNetSales)} />
        </StatisticRow>
      </View>
      <CustomerProperties overview={overview} />
      {isPlanSheetOpen && (
        <VisitPlanSheet
          customer={overview.customer}
          baseDate={today}
          onClose={() => setIsPlanSheetOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  statistics: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: 6 },
  plan: { flexDirection: 'row', gap: 2 },
  planIcon: { alignSelf: 'flex-end', paddingBottom: 9 },
});
