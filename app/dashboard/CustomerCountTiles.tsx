import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatisticRow, StatisticTile } from '@/components/ui/Statistic';
import type { CustomerCounts } from '@/database/repositories/customerLists';
import { CUSTOMER_STATUSES } from '@/domain/customer';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { formatNumber } from '@/utils/numberFormat';

/** Each tile opens the customer list with its status as the filter. */
export function CustomerCountTiles({ counts }: { counts: CustomerCounts }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  const tiles = [null, ...CUSTOMER_STATUSES].map((status) => (
    <StatisticTile
      key={status ?? 'total'}
      label={status === null ? t('shell.tabs.customers') : t(`customers.statuses.${status}`)}
      value={formatNumber(counts[status ?? 'total'])}
      onPress={() =>
        navigation.navigate('Tabs', {
          screen: 'Customers',
          params: { filter: { status, searchText: '' } },
        })
      }
    />
  ));

  if (!isNarrow) return <StatisticRow>{tiles}</StatisticRow>;
  return (
    <>
      <StatisticRow>{tiles.slice(0, 2)}</StatisticRow>
      <StatisticRow>{tiles.slice(2)}</StatisticRow>
    </>
  );
}
