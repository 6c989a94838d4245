import type { UseFormReturn } from 'react-hook-form';

import type { OrderFormValues, OrderInput } from '@/domain/order';

export type OrderForm = UseFormReturn<OrderFormValues, unknown, OrderInput>;

export interface OrderLineProps {
  form: OrderForm;
  lineIndex: number;
  onRemove(lineIndex: number): void;
}
