import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/charts/ProgressBar';
import { CustomerRow } from '@/components/customers/CustomerRow';
import { CustomerStatusBadge } from '@/components/customers/CustomerStatus';
import { AmountText } from '@/components/sales/AmountText';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/tokens';
import type { CustomerWithoutSales, RankedCustomer } from '@/database/repositories/customerSales';
import { useDateFormatter } from '@/hooks/useLocale';

export function RankedCustomerRow({ customer }: { customer: RankedCustomer }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: customerId, rank, netSales, topNetSales } = customer;
  const name = customer.name ?? t('customers.deletedCustomer');

  const content = (
    <>
      <AppText variant="section" color="primaryText" isCentered isNumeric style={styles.rank}>
        {rank}
      </AppText>
      <View style={styles.figures}>
        <View style={styles.titleRow}>
          <AppText variant="rowTitle" numberOfLines={2} style={styles.name}>
            {name}
          </AppText>
          <AmountText amount={netSales} />
        </View>
        <View aria-hidden>
          <ProgressBar fraction={netSales > 0 ? netSales / topNetSales : 0} label={name} height={4} />
        </View>
      </View>
    </>
  );

  if (customerId === null) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={() => navigation.navigate('CustomerDetail', { customerId })} style={styles.row}>
      {content}
    </Touchable>
  );
}

export function CustomerWithoutSalesRow({ customer }: { customer: CustomerWithoutSales }): ReactNode {
  const { t } = useTranslation();
  const { formatShortDate } = useDateFormatter();
  const subtitle =
    customer.lastVisitAt === null
      ? t('customers.row.notVisited')
      : t('progress.lastVisit', { date: formatShortDate(customer.lastVisitAt) });
  return (
    <CustomerRow
      customer={customer}
      subtitle={subtitle}
      trailing={<CustomerStatusBadge status={customer.status} />}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    paddingRight: SPACING.lg,
  },
  rank: { minWidth: 22 },
  figures: { flex: 1, gap: 6 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flex: 1 },
});
