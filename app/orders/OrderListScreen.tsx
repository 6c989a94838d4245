import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { toSingleSection } from '@/components/layout/listItems';
import { ListLayout } from '@/components/layout/ListLayout';
import { QueryFallback } from '@/components/layout/QueryFallback';
import { TabScreenLayout } from '@/components/layout/TabScreenLayout';
import { OrderRow } from '@/components/orders/OrderRow';
import { AmountText } from '@/components/sales/AmountText';
import { IconButton } from '@/components/ui/IconButton';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useToday } from '@/contexts/TodayContext';
import { getCalendarMonth } from '@/domain/salesPeriod';
import { EMPTY_SALES_TOTALS } from '@/domain/salesProgress';
import { useIsCustomerDeleted } from '@/hooks/useCustomerQueries';
import { useDateFormatter } from '@/hooks/useLocale';
import { useOrderListQuery } from '@/hooks/useOrderQueries';
import { useDailySalesQuery } from '@/hooks/useSalesQueries';
import type { LabeledAction } from '@/hooks/useToast';
import type { IsoDate } from '@/utils/isoDate';

import { buildDaySections } from './daySections';
import { OrderCalendar } from './OrderCalendar';
import { OrderCustomerFilter } from './OrderCustomerFilter';

function OrderList({ initialDate }: { initialDate: IsoDate }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateWithWeekday } = useDateFormatter();
  const [date, setDate] = useState(initialDate);
  const [customerId, setCustomerId] = useState<string>();
  const [scope, setScope] = useState<'day' | 'history'>('day');
  const isCustomerDeleted = useIsCustomerDeleted(customerId ?? null);
  if (isCustomerDeleted) setCustomerId(undefined);
  const isHistory = scope === 'history' && customerId !== undefined;
  const ordersQuery = useOrderListQuery(isHistory ? { customerId, date: null } : { customerId, date });
  const dailySalesQuery = useDailySalesQuery(getCalendarMonth(date), customerId);
  const dayTotals = dailySalesQuery.data?.find((day) => day.date === date) ?? EMPTY_SALES_TOTALS;

  const addAction: LabeledAction = {
    label: t('orders.add'),
    onPress: () => navigation.navigate('OrderForm', { date, customerId }),
  };
  const historyAction: LabeledAction = {
    label: t('orders.wholeHistory'),
    onPress: () => setScope('history'),
  };

  function selectCustomer(selectedCustomerId: string | undefined): void {
    setCustomerId(selectedCustomerId);
    setScope('history');
  }

  function selectDay(selectedDate: IsoDate): void {
    setDate(selectedDate);
    setScope('day');
  }

  const header = (
    <>
      <OrderCalendar
        selectedDate={date}
        dailySales={dailySalesQuery.data ?? []}
        onSelectDay={selectDay}
        onChangeMonth={setDate}
      />
      {isHistory ? (
        <SectionHeader title={t('orders.wholeHistory')} />
      ) : (
        <SectionHeader
          title={formatDateWithWeekday(date)}
          action={customerId === undefined ? undefined : historyAction}
          trailing={<AmountText variant="section" color="primaryText" amount={dayTotals.netSales} />}
        />
      )}
    </>
  );

  return (
    <TabScreenLayout
      title={t('shell.tabs.orders')}
      headerActions={
        <>
          <IconButton
            variant="surface"
            icon="cube-outline"
            label={t('products.title')}
            onPress={() => navigation.navigate('Products')}
          />
          <IconButton variant="primary" icon="add" {...addAction} />
        </>
      }
    >
      {dailySalesQuery.isError ? (
        <QueryFallback query={dailySalesQuery} />
      ) : (
        <ListLayout
          query={ordersQuery}
          // The key discards the previous customer's query result, which would otherwise be shown first.
          toolbar={<OrderCustomerFilter key={customerId} customerId={customerId} onChange={selectCustomer} />}
          header={header}
          getSections={(orders) =>
            isHistory ? toSingleSection(orders) : buildDaySections(orders, dayTotals, t)
          }
          getRowKey={(order) => order.id}
          renderRow={(order) => <OrderRow order={order} omittedField={isHistory ? 'customer' : 'date'} />}
          emptyState={{
            icon: 'receipt-outline',
            message: isHistory ? t('orders.emptyHistory') : t('orders.emptyDay'),
            action: isHistory ? undefined : { ...addAction, label: t('orders.addForDay') },
          }}
        />
      )}
    </TabScreenLayout>
  );
}

export function OrderListScreen(): ReactNode {
  const today = useToday();
  // The tab stays mounted overnight. The key resets its selection, so that "+" does not backdate the next order.
  return <OrderList key={today} initialDate={today} />;
}
