import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CustomerPickerSheet } from '@/components/customers/CustomerPickerSheet';
import { PickerBox } from '@/components/forms/PickerBox';
import { useCustomerQuery } from '@/hooks/useCustomerQueries';

interface OrderCustomerFilterProps {
  customerId: string | undefined;
  onChange(customerId: string | undefined): void;
}

export function OrderCustomerFilter({ customerId, onChange }: OrderCustomerFilterProps): ReactNode {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const customer = useCustomerQuery(customerId ?? null).data;
  const customerName = customer === null ? t('customers.deletedCustomer') : (customer?.name ?? '');

  return (
    <>
      <PickerBox
        label={t('customers.customer')}
        valueText={customerId === undefined ? null : customerName}
        placeholder={t('orders.filterByCustomer')}
        icon="search-outline"
        onPress={() => setIsPickerOpen(true)}
        onClear={() => onChange(undefined)}
      />
      {isPickerOpen && (
        <CustomerPickerSheet
          selectedIds={[customerId ?? null]}
          onSelect={({ id }) => {
            setIsPickerOpen(false);
            onChange(id);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
