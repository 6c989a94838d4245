import { findCustomer } from '@/database/repositories/customers';
import { listCustomerOrders, listDayOrders, type OrderSummary } from '@/database/repositories/orderLists';
import { findLastSale, findOrder, type OrderWithLines } from '@/database/repositories/orders';
import type { Customer } from '@/database/schema';
import type { IsoDate } from '@/utils/isoDate';

import { useDatabaseQuery, usePagedQuery, type PagedQueryState, type QueryState } from './useDatabaseQuery';

export interface OrderDetail {
  order: OrderWithLines;
  /** Null for a deleted customer. */
  customer: Customer | null;
}

/** The orders of one day, or with a null `date` the whole history of one customer. */
export type OrderFilter = { date: IsoDate; customerId?: string } | { date: null; customerId: string };

export function useOrderListQuery(filter: OrderFilter): PagedQueryState<OrderSummary> {
  return usePagedQuery(['orders', filter], (executor, limit) =>
    filter.date === null
      ? listCustomerOrders(executor, filter.customerId, limit)
      : listDayOrders(executor, filter, limit),
  );
}

export function useOrderDetailQuery(orderId: string): QueryState<OrderDetail | null> {
  return useDatabaseQuery(['order', orderId], async (executor) => {
    const order = await findOrder(executor, orderId);
    if (order === null) return null;
    return {
      order,
      customer: order.customerId === null ? null : await findCustomer(executor, order.customerId),
    };
  });
}

export function useLastSaleQuery(customerId: string): QueryState<OrderWithLines | null> {
  return useDatabaseQuery(['lastSale', customerId], (executor) => findLastSale(executor, customerId));
}
