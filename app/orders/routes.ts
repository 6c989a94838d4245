export type OrderRoutes = {
  OrderForm: { orderId?: string; customerId?: string; date?: string };
  OrderDetail: { orderId: string };
};

export const ORDER_SCREENS = {};
