import type { IsoDate } from '@/utils/isoDate';

import { OrderFormScreen } from './form/OrderFormScreen';
import { OrderDetailScreen } from './OrderDetailScreen';
import type { ScreenRegistry } from '../navigation/types';

export type OrderRoutes = {
  /** Edits `orderId`, starts a return from the sale `returnedOrderId`, or starts a sale with the other parameters. */
  OrderForm: { orderId?: string; returnedOrderId?: string; customerId?: string; date?: IsoDate };
  OrderDetail: { orderId: string };
};

export const ORDER_SCREENS: ScreenRegistry<OrderRoutes> = {
  OrderForm: { component: OrderFormScreen, isForm: true },
  OrderDetail: { component: OrderDetailScreen },
};
