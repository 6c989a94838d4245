import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CustomerPickerSheet } from '@/components/customers/CustomerPickerSheet';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { RecordBoundary } from '@/components/layout/RecordBoundary';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { ReorderButtons } from '@/components/ui/ReorderButtons';
import { SPACING } from '@/constants/tokens';
import type { ActionTemplateInput } from '@/domain/actionTemplate';
import { useCustomerNamesQuery } from '@/hooks/useActionListQueries';

interface OrderedCustomersProps {
  customerIds: string[];
  customerNames: Map<string, string>;
  onChange(customerIds: string[]): void;
}

function OrderedCustomers({ customerIds, customerNames, onChange }: OrderedCustomersProps): ReactNode {
  const { t } = useTranslation();
  const existingIds = customerIds.filter((id) => customerNames.has(id));

  function renderCustomer(customerId: string, customerIndex: number): ReactNode {
    const name = customerNames.get(customerId) ?? '';
    return (
      <ListRow
        key={customerId}
        title={`${customerIndex + 1}. ${name}`}
        actions={
          <>
            <ReorderButtons
              items={existingIds}
              itemIndex={customerIndex}
              itemName={name}
              onReorder={onChange}
            />
            <IconButton
              variant="neutral"
              icon="close"
              label={t('actionLists.template.removeCustomer', { name })}
              onPress={() => onChange(existingIds.filter((id) => id !== customerId))}
            />
          </>
        }
      />
    );
  }

  return existingIds.length > 0 && <RowGroup>{existingIds.map(renderCustomer)}</RowGroup>;
}

/** Selects a template's customers and arranges them in visiting order. */
export function TemplateCustomersField({ control }: { control: Control<ActionTemplateInput> }): ReactNode {
  const { t } = useTranslation();
  const { value: customerIds, onChange } = useController({ control, name: 'customerIds' }).field;
  const namesQuery = useCustomerNamesQuery(customerIds);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function toggleCustomer(customerId: string): void {
    onChange(
      customerIds.includes(customerId)
        ? customerIds.filter((id) => id !== customerId)
        : [...customerIds, customerId],
    );
  }

  return (
    <View style={styles.field}>
      <FieldFrame
        label={t('actionLists.template.customers')}
        hint={
          customerIds.length === 0
            ? t('actionLists.template.noCustomers')
            : t('actionLists.template.customersHint')
        }
      >
        <Button
          variant="surface"
          icon="person-add-outline"
          label={t('actionLists.template.chooseCustomers')}
          onPress={() => setIsPickerOpen(true)}
        />
      </FieldFrame>
      {/* The picker covers the rows, which would otherwise render again on each selection. */}
      {isPickerOpen ? (
        <CustomerPickerSheet
          isMultiSelect
          title={t('actionLists.template.chooseCustomers')}
          selectedIds={customerIds}
          onSelect={({ id }) => toggleCustomer(id)}
          onClose={() => setIsPickerOpen(false)}
          footer={
            <Button
              label={t('actionLists.template.confirmSelection', { selectedCount: customerIds.length })}
              onPress={() => setIsPickerOpen(false)}
            />
          }
        />
      ) : (
        <RecordBoundary query={namesQuery}>
          {(customerNames) => (
            <OrderedCustomers customerIds={customerIds} customerNames={customerNames} onChange={onChange} />
          )}
        </RecordBoundary>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
});
