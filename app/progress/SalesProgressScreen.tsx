import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { toSingleSection } from '@/components/layout/listItems';
import { ListLayout } from '@/components/layout/ListLayout';
import { RecordBoundary } from '@/components/layout/RecordBoundary';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { PeriodStepper } from '@/components/sales/PeriodStepper';
import { Chip } from '@/components/ui/Chip';
import { ChipScroller } from '@/components/ui/ChipScroller';
import { SPACING } from '@/constants/tokens';
import { useSettings } from '@/contexts/SettingsContext';
import type { SalesProgress } from '@/database/repositories/salesProgress';
import { shiftPeriod } from '@/domain/salesPeriod';
import { useCurrentPeriod } from '@/hooks/useCurrentPeriod';
import { useDateFormatter } from '@/hooks/useLocale';
import {
  useCustomerSalesQuery,
  useSalesProgressQuery,
  type CustomerSalesList,
} from '@/hooks/useSalesQueries';
import { formatNumber } from '@/utils/numberFormat';

import { CustomerWithoutSalesRow, RankedCustomerRow } from './CustomerSalesRows';
import { PeriodResults } from './PeriodResults';
import { ShareProgressButton } from './ShareProgressButton';

export function SalesProgressScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatMonth } = useDateFormatter();
  const { closingDay } = useSettings().settings;
  const [periodOffset, setPeriodOffset] = useState(0);
  const [selectedList, setSelectedList] = useState<CustomerSalesList>('ranking');
  const period = shiftPeriod(useCurrentPeriod(), periodOffset, closingDay);
  const progressQuery = useSalesProgressQuery(period);
  const customersQuery = useCustomerSalesQuery(period, selectedList);

  function renderHeader(progress: SalesProgress): ReactNode {
    return (
      <>
        <PeriodStepper
          title={t('progress.periodTitle', { month: formatMonth(progress.summary.period.endDate) })}
          previousLabel={t('progress.previousPeriod')}
          nextLabel={t('progress.nextPeriod')}
          onStep={(step) => setPeriodOffset(periodOffset + step)}
        />
        <View style={styles.results}>
          <PeriodResults progress={progress} />
        </View>
        <View style={styles.listChoice}>
          <ChipScroller>
            <Chip
              role="radio"
              label={t('progress.lists.ranking')}
              isSelected={selectedList === 'ranking'}
              onPress={() => setSelectedList('ranking')}
            />
            <Chip
              role="radio"
              label={`${t('progress.lists.withoutSales')} ${formatNumber(progress.customerWithoutSalesCount)}`}
              isSelected={selectedList === 'withoutSales'}
              onPress={() => setSelectedList('withoutSales')}
            />
          </ChipScroller>
        </View>
      </>
    );
  }

  return (
    <ScreenLayout
      title={t('progress.title')}
      headerActions={progressQuery.data && <ShareProgressButton progress={progressQuery.data} />}
    >
      <RecordBoundary query={progressQuery}>
        {(progress) => (
          <ListLayout
            query={customersQuery}
            header={renderHeader(progress)}
            getSections={(customers) => toSingleSection(customers)}
            getRowKey={(customer) => customer.id ?? 'deleted'}
            renderRow={(customer) =>
              'rank' in customer ? (
                <RankedCustomerRow customer={customer} />
              ) : (
                <CustomerWithoutSalesRow customer={customer} />
              )
            }
            emptyState={{ icon: 'receipt-outline', message: t(`progress.emptyLists.${selectedList}`) }}
          />
        )}
      </RecordBoundary>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  results: { gap: SPACING.md },
  listChoice: { paddingVertical: SPACING.sm },
});
