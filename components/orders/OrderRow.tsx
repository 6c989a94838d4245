import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OrderSummary } from '@/database/repositories/orderLists';
import { getSignedTotal } from '@/domain/order';
import { useDateFormatter } from '@/hooks/useLocale';
import { joinDetails } from '@/utils/text';

import { describeOrderProducts } from './orderText';
import { AmountText } from '../sales/AmountText';
import { Badge } from '../ui/Badge';
import { HighlightedText } from '../ui/HighlightedText';
import { ListRow } from '../ui/ListRow';

interface OrderRowProps {
  order: OrderSummary;
  /** The value that all rows of the list share, and that the row therefore omits. */
  omittedField?: 'customer' | 'date';
  /** Highlighted in the subtitle. */
  searchText?: string;
}

/** A row that opens the order's detail. */
export function OrderRow({ order, omittedField, searchText = '' }: OrderRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateWithWeekday, formatShortDate } = useDateFormatter();
  const customerName = order.customerName ?? t('customers.deletedCustomer');
  const productsText = describeOrderProducts(order, t);
  const subtitle = joinDetails([omittedField === undefined && formatShortDate(order.date), productsText]);

  return (
    <ListRow
      title={omittedField === 'customer' ? formatDateWithWeekday(order.date) : customerName}
      subtitle={<HighlightedText text={subtitle} searchText={searchText} />}
      trailing={
        <View style={styles.amount}>
          <AmountText amount={getSignedTotal(order)} />
          {order.kind === 'return' && <Badge label={t('orders.kinds.return')} tone="danger" />}
        </View>
      }
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
    />
  );
}

const styles = StyleSheet.create({
  amount: { alignItems: 'flex-end' },
});
