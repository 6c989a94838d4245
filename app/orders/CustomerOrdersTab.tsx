import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { toSingleSection } from '@/components/layout/listItems';
import { ListLayout } from '@/components/layout/ListLayout';
import { OrderRow } from '@/components/orders/OrderRow';
import { useOrderListQuery } from '@/hooks/useOrderQueries';

import type { CustomerTabProps } from '../customers/customerTabProps';

export function CustomerOrdersTab({ customerId, header }: CustomerTabProps): ReactNode {
  const { t } = useTranslation();
  const query = useOrderListQuery({ customerId, date: null });
  return (
    <ListLayout
      query={query}
      header={header}
      getSections={(orders) => toSingleSection(orders)}
      getRowKey={(order) => order.id}
      renderRow={(order) => <OrderRow order={order} omittedField="customer" />}
      emptyState={{ icon: 'receipt-outline', message: t('orders.emptyHistory') }}
    />
  );
}
