import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CustomerRow } from '@/components/customers/CustomerRow';
import { FollowUpStatusText } from '@/components/customers/FollowUpStatusText';
import { LogVisitButton } from '@/components/customers/LogVisitButton';
import { RouteButton } from '@/components/customers/RouteButton';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/constants/tokens';
import type { CustomerSummary } from '@/database/repositories/customerLists';
import type { VisitedCustomer } from '@/database/repositories/schedule';
import { useDateFormatter } from '@/hooks/useLocale';
import { toIsoDate } from '@/utils/isoDate';
import { joinDetails } from '@/utils/text';

interface RowProps<Customer> {
  customer: Customer;
  onOpenMenu(customer: CustomerSummary): void;
}

function MenuButton({ customer, onOpenMenu }: RowProps<CustomerSummary>): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="ellipsis-vertical"
      label={t('schedule.menuFor', { name: customer.name })}
      onPress={() => onOpenMenu(customer)}
      style={styles.menuButton}
    />
  );
}

export function PlannedCustomerRow({ customer, onOpenMenu }: RowProps<CustomerSummary>): ReactNode {
  return (
    <CustomerRow
      customer={customer}
      // An avatar and three buttons would leave too little width for the name at 320 pt.
      leading={null}
      subtitle={<FollowUpStatusText customer={customer} />}
      actions={
        <>
          <RouteButton customer={customer} />
          <LogVisitButton customer={customer} />
          <MenuButton customer={customer} onOpenMenu={onOpenMenu} />
        </>
      }
    />
  );
}

export function VisitedCustomerRow({ customer, onOpenMenu }: RowProps<VisitedCustomer>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatShortDate, formatTime } = useDateFormatter();
  const planText = customer.nextVisitDate
    ? t('customers.row.nextVisit', { date: formatShortDate(customer.nextVisitDate) })
    : t('customers.row.noPlan');

  return (
    <CustomerRow
      customer={customer}
      leading={<Icon name="checkmark-done" size={24} color="successText" />}
      subtitle={joinDetails([formatTime(customer.visitedAt), planText])}
      actions={
        <>
          <IconButton
            variant="neutral"
            icon="receipt-outline"
            label={t('schedule.addOrderFor', { name: customer.name })}
            onPress={() =>
              navigation.navigate('OrderForm', {
                customerId: customer.id,
                date: toIsoDate(customer.visitedAt),
              })
            }
          />
          <MenuButton customer={customer} onOpenMenu={onOpenMenu} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  // The narrow glyph needs no padding after it, so the target extends to the edge of the row.
  menuButton: { marginRight: -SPACING.md },
});
