import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormLayout } from '@/components/layout/FormLayout';
import { RecordBoundary } from '@/components/layout/RecordBoundary';
import type { Executor } from '@/database/Database';
import { findCustomer, saveCustomer } from '@/database/repositories/customers';
import { listCustomValues } from '@/database/repositories/customValues';
import type { Customer } from '@/database/schema';
import { createCustomerSchema, toCustomerFormValues } from '@/domain/customer';
import type { LabeledCustomValue } from '@/domain/customField';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useDatabaseSnapshot } from '@/hooks/useDatabaseQuery';
import { useToast } from '@/hooks/useToast';

import { CustomerFormFields } from './CustomerFormFields';
import type { ScreenProps } from '../navigation/types';

interface CustomerFormSource {
  /** Null for a new customer. */
  customer: Customer | null;
  customValues: LabeledCustomValue[];
}

async function loadFormSource(executor: Executor, customerId?: string): Promise<CustomerFormSource | null> {
  const customValues = await listCustomValues(executor, customerId);
  if (customerId === undefined) return { customer: null, customValues };
  const customer = await findCustomer(executor, customerId);
  return customer && { customer, customValues };
}

function CustomerForm({
  customer,
  customValues,
  onSaved,
}: CustomerFormSource & { onSaved(customerId: string): void }): ReactNode {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const form = useForm({
    resolver: zodResolver(createCustomerSchema(customValues)),
    defaultValues: toCustomerFormValues(customer, customValues),
  });
  const saveMutation = useDatabaseMutation(saveCustomer, () => showSuccess(t('customers.saved')));

  return (
    <FormLayout
      title={customer ? t('customers.edit') : t('customers.add')}
      form={form}
      draftKey={`customer:${customer?.id ?? 'new'}`}
      onSubmit={(input) => saveMutation.mutateAsync({ ...input, id: customer?.id })}
      onSaved={onSaved}
    >
      <CustomerFormFields control={form.control} customerId={customer?.id} customFields={customValues} />
    </FormLayout>
  );
}

export function CustomerFormScreen({ route, navigation }: ScreenProps<'CustomerForm'>): ReactNode {
  const { customerId, returnsToCaller } = route.params;
  const query = useDatabaseSnapshot((executor) => loadFormSource(executor, customerId));

  function handleSaved(savedId: string): void {
    if (customerId !== undefined || returnsToCaller) navigation.goBack();
    else navigation.replace('CustomerDetail', { customerId: savedId });
  }

  return (
    <RecordBoundary query={query}>
      {(source) => <CustomerForm {...source} onSaved={handleSaved} />}
    </RecordBoundary>
  );
}
