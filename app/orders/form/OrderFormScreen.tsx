import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TextField } from '@/components/forms/TextField';
import { FormLayout } from '@/components/layout/FormLayout';
import { RecordBoundary } from '@/components/layout/RecordBoundary';
import { useToday } from '@/contexts/TodayContext';
import type { Executor } from '@/database/Database';
import { findCustomer } from '@/database/repositories/customers';
import { findOrder, saveOrder } from '@/database/repositories/orders';
import {
  deletedCustomerOrderSchema,
  orderSchema,
  type OrderFormValues,
  type OrderInput,
} from '@/domain/order';
import { toLineValues } from '@/domain/orderEntry';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useDatabaseSnapshot } from '@/hooks/useDatabaseQuery';
import { useToast } from '@/hooks/useToast';
import type { IsoDate } from '@/utils/isoDate';

import { OrderFormTotal } from './OrderFormTotal';
import { OrderHeaderFields } from './OrderHeaderFields';
import { OrderLinesField } from './OrderLinesField';
import type { ScreenProps, StackParamList } from '../../navigation/types';

type OrderFormParams = StackParamList['OrderForm'];

async function loadInitialValues(
  executor: Executor,
  { orderId, returnedOrderId, customerId, date }: OrderFormParams,
  today: IsoDate,
): Promise<OrderFormValues | null> {
  const sourceOrderId = orderId ?? returnedOrderId;
  if (sourceOrderId === undefined) {
    const customer = customerId === undefined ? null : await findCustomer(executor, customerId);
    return { customerId: customer?.id ?? null, date: date ?? today, kind: 'sale', lines: [], note: '' };
  }

  const order = await findOrder(executor, sourceOrderId);
  if (order === null) return null;
  const copiedValues = { customerId: order.customerId, lines: order.lines.map(toLineValues) };
  return orderId === undefined
    ? { ...copiedValues, date: today, kind: 'return', note: '' }
    : { ...copiedValues, date: order.date, kind: order.kind, note: order.note ?? '' };
}

function getDraftKey({ orderId, returnedOrderId, customerId = '' }: OrderFormParams): string {
  if (orderId !== undefined) return `order:${orderId}`;
  return returnedOrderId === undefined ? `order:new:${customerId}` : `order:return:${returnedOrderId}`;
}

function LoadedOrderForm({
  route: { params },
  navigation,
  initialValues,
}: ScreenProps<'OrderForm'> & { initialValues: OrderFormValues }): ReactNode {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const isNew = params.orderId === undefined;
  const hasSourceOrder = !isNew || params.returnedOrderId !== undefined;
  const isCustomerDeleted = hasSourceOrder && initialValues.customerId === null;
  const form = useForm<OrderFormValues, unknown, OrderInput>({
    resolver: zodResolver(isCustomerDeleted ? deletedCustomerOrderSchema : orderSchema),
    defaultValues: initialValues,
  });
  const kind = useWatch({ control: form.control, name: 'kind' });
  const saveMutation = useDatabaseMutation(saveOrder, () => showSuccess(t(`orders.saved.${kind}`)));

  return (
    <FormLayout
      title={isNew ? t(`orders.newTitles.${kind}`) : t('orders.edit')}
      form={form}
      draftKey={getDraftKey(params)}
      pinnedDraftFields={isNew ? ['date'] : []}
      onSubmit={(input) => saveMutation.mutateAsync({ ...input, id: params.orderId })}
      onSaved={isNew ? (orderId) => navigation.replace('OrderDetail', { orderId }) : undefined}
      footerContent={<OrderFormTotal form={form} />}
    >
      <OrderHeaderFields form={form} isCustomerDeleted={isCustomerDeleted} repricesLines={!hasSourceOrder} />
      <OrderLinesField form={form} offersLastSale={isNew && kind === 'sale'} />
      <TextField
        control={form.control}
        name="note"
        label={t('orders.fields.note')}
        placeholder={t('orders.notePlaceholder')}
        multiline
        style={styles.note}
      />
    </FormLayout>
  );
}

export function OrderFormScreen(props: ScreenProps<'OrderForm'>): ReactNode {
  const today = useToday();
  const query = useDatabaseSnapshot((executor) => loadInitialValues(executor, props.route.params, today));
  return (
    <RecordBoundary query={query}>
      {(initialValues) => <LoadedOrderForm {...props} initialValues={initialValues} />}
    </RecordBoundary>
  );
}

const styles = StyleSheet.create({
  note: { minHeight: 72 },
});
