import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CustomerRow } from '@/components/customers/CustomerRow';
import { RecordBoundary } from '@/components/layout/RecordBoundary';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { AmountText } from '@/components/sales/AmountText';
import { SplitRow } from '@/components/sales/SplitRow';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { HeaderEditButton } from '@/components/ui/HeaderEditButton';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { PropertyRow } from '@/components/ui/PropertyRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SPACING } from '@/constants/tokens';
import { deleteOrder, restoreOrder, type OrderWithLines } from '@/database/repositories/orders';
import { getSignedTotal } from '@/domain/order';
import { useDateFormatter } from '@/hooks/useLocale';
import { useOrderDetailQuery, type OrderDetail } from '@/hooks/useOrderQueries';
import { useUndoableMutation } from '@/hooks/useUndoableMutation';

import { SavedOrderLine } from './SavedOrderLine';
import type { ScreenProps } from '../navigation/types';

function OrderHeaderActions({ order }: { order: OrderWithLines }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteMutation = useUndoableMutation({
    write: deleteOrder,
    undo: restoreOrder,
    successMessage: t(`orders.deleted.${order.kind}`),
    onSuccess: () => navigation.goBack(),
  });

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={t('common.delete')}
        disabled={deleteMutation.isPending || deleteMutation.isSuccess}
        onPress={() => deleteMutation.mutate(order.id)}
      />
      <HeaderEditButton onPress={() => navigation.navigate('OrderForm', { orderId: order.id })} />
    </>
  );
}

function OrderOverview({ order, customer }: OrderDetail): ReactNode {
  const { t } = useTranslation();
  const { formatDateWithWeekday } = useDateFormatter();
  return (
    <RowGroup>
      {customer ? (
        <CustomerRow
          customer={customer}
          trailing={<Icon name="chevron-forward" size={16} color="textSecondary" />}
        />
      ) : (
        <ListRow
          title={t('customers.deletedCustomer')}
          leading={<Avatar icon="person-outline" tone="neutral" />}
        />
      )}
      <View style={styles.total}>
        <SplitRow>
          <AppText variant="label" color="textSecondary">
            {formatDateWithWeekday(order.date)}
          </AppText>
          <Badge
            label={t(`orders.kinds.${order.kind}`)}
            tone={order.kind === 'sale' ? 'primary' : 'danger'}
          />
        </SplitRow>
        <AmountText role="heading" variant="tabTitle" amount={getSignedTotal(order)} />
      </View>
      {order.note !== null && <PropertyRow label={t('orders.fields.note')} value={order.note} />}
    </RowGroup>
  );
}

export function OrderDetailScreen({ route, navigation }: ScreenProps<'OrderDetail'>): ReactNode {
  const { t } = useTranslation();
  const query = useOrderDetailQuery(route.params.orderId);

  return (
    <RecordBoundary query={query}>
      {({ order, customer }) => (
        <ScreenLayout
          title={t(`orders.detailTitles.${order.kind}`)}
          headerActions={<OrderHeaderActions order={order} />}
        >
          <ScrollContent gap={0}>
            <OrderOverview order={order} customer={customer} />
            <SectionHeader title={t('orders.lines')} count={order.lines.length} />
            <RowGroup>
              {order.lines.map((line) => (
                <SavedOrderLine key={line.id} line={line} />
              ))}
            </RowGroup>
            {order.kind === 'sale' && (
              <Button
                variant="surface"
                icon="return-down-back-outline"
                label={t('orders.startReturn')}
                onPress={() => navigation.navigate('OrderForm', { returnedOrderId: order.id })}
                style={styles.returnButton}
              />
            )}
          </ScrollContent>
        </ScreenLayout>
      )}
    </RecordBoundary>
  );
}

const styles = StyleSheet.create({
  total: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  returnButton: { marginTop: SPACING.lg },
});
