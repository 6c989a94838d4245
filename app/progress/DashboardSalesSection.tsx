import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RecordBoundary } from '@/components/layout/RecordBoundary';
import { SalesSummaryCard } from '@/components/sales/SalesSummaryCard';
import { describeOrderCounts } from '@/components/sales/salesText';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { TextButton } from '@/components/ui/TextButton';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/tokens';
import { useSettings } from '@/contexts/SettingsContext';
import type { SalesSummary } from '@/database/repositories/salesProgress';
import { useCurrentPeriod } from '@/hooks/useCurrentPeriod';
import { useDateFormatter } from '@/hooks/useLocale';
import { useSalesSummaryQuery } from '@/hooks/useSalesQueries';
import { formatYen } from '@/utils/numberFormat';
import { joinDetails } from '@/utils/text';

import { ReuseTargetButton } from './ReuseTargetButton';
import { ClosingDaySheet, SalesSetupSheet, TargetSheet } from './SalesSettingSheets';

type MissingSetting = 'both' | 'closingDay' | 'target';

function getMissingSetting(isClosingDayConfirmed: boolean, hasTarget: boolean): MissingSetting | null {
  if (isClosingDayConfirmed) return hasTarget ? null : 'target';
  return hasTarget ? 'closingDay' : 'both';
}

function SalesOverview({ summary }: { summary: SalesSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateRange } = useDateFormatter();
  const { isClosingDayConfirmed } = useSettings().settings;
  const [openSheet, setOpenSheet] = useState<MissingSetting | null>(null);
  const { period, target, saleCount, returnCount } = summary;
  const isEmpty = target === null && saleCount + returnCount === 0;
  const missingSetting = getMissingSetting(isClosingDayConfirmed, target !== null);
  const setupAction = missingSetting && {
    label: t(`progress.setup.${missingSetting}`),
    onPress: () => setOpenSheet(missingSetting),
  };

  function openProgress(): void {
    navigation.navigate('SalesProgress');
  }

  function closeSheet(): void {
    setOpenSheet(null);
  }

  return (
    <>
      {isEmpty ? (
        <Card style={styles.compactCard}>
          <Touchable
            accessibilityHint={t('progress.title')}
            onPress={openProgress}
            style={styles.compactFigures}
          >
            <AppText variant="rowTitle">
              {joinDetails([formatYen(summary.netSales), describeOrderCounts(summary, t)])}
            </AppText>
            <AppText variant="secondary" color="textSecondary">
              {formatDateRange(period.startDate, period.endDate)}
            </AppText>
          </Touchable>
          {setupAction && <TextButton {...setupAction} />}
        </Card>
      ) : (
        <>
          <Touchable accessibilityHint={t('progress.title')} onPress={openProgress}>
            <SalesSummaryCard summary={summary} />
          </Touchable>
          {setupAction && <Button variant="surface" icon="flag-outline" {...setupAction} />}
        </>
      )}
      {target === null && <ReuseTargetButton period={period} />}
      {openSheet === 'both' && <SalesSetupSheet onClose={closeSheet} />}
      {openSheet === 'closingDay' && <ClosingDaySheet onClose={closeSheet} />}
      {openSheet === 'target' && <TargetSheet summary={summary} onClose={closeSheet} />}
    </>
  );
}

export function DashboardSalesSection(): ReactNode {
  const query = useSalesSummaryQuery(useCurrentPeriod());
  return <RecordBoundary query={query}>{(summary) => <SalesOverview summary={summary} />}</RecordBoundary>;
}

const styles = StyleSheet.create({
  compactCard: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  compactFigures: { justifyContent: 'center' },
});
