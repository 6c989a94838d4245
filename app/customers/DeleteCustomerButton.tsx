import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordBoundary } from '@/components/layout/RecordBoundary';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { RowGroup } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { PropertyRow } from '@/components/ui/PropertyRow';
import { deleteCustomer, patchCustomer } from '@/database/repositories/customers';
import type { Customer } from '@/database/schema';
import { useCustomerRecordCountsQuery } from '@/hooks/useCustomerQueries';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useToast, type LabeledAction } from '@/hooks/useToast';
import { joinDetails } from '@/utils/text';

function AffectedRecords({ customerId }: { customerId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useCustomerRecordCountsQuery(customerId);
  return (
    <RecordBoundary query={query}>
      {(counts) => (
        <RowGroup>
          <PropertyRow
            label={t('customers.deletion.deletedLabel')}
            value={joinDetails([
              t('customers.deletion.activityCount', { count: counts.activityCount }),
              t('customers.deletion.taskCount', { count: counts.taskCount }),
              t('customers.deletion.runItemCount', { count: counts.runItemCount }),
            ])}
          />
          <PropertyRow
            label={t('customers.deletion.keptLabel')}
            value={joinDetails([
              t('customers.deletion.orderCount', { count: counts.orderCount }),
              t('customers.deletion.documentCount', { count: counts.documentCount }),
            ])}
          />
        </RowGroup>
      )}
    </RecordBoundary>
  );
}

export function DeleteCustomerButton({ customer }: { customer: Customer }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  const deleteMutation = useDatabaseMutation(deleteCustomer, () => {
    showSuccess(t('customers.deletion.deleted'));
    navigation.goBack();
  });
  const suspendMutation = useDatabaseMutation(patchCustomer, () => {
    showSuccess(t('customers.deletion.suspended'));
    setIsConfirming(false);
  });
  const suspendAction: LabeledAction = {
    label: t('customers.deletion.suspendInstead'),
    onPress: () => suspendMutation.mutate({ id: customer.id, status: 'suspended' }),
  };

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={t('customers.deletion.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('customers.deletion.title', { name: customer.name })}
          message={t('customers.deletion.message')}
          confirmLabel={t('common.delete')}
          alternativeAction={customer.status === 'suspended' ? undefined : suspendAction}
          isBusy={deleteMutation.isPending}
          onConfirm={() => deleteMutation.mutate(customer.id)}
          onClose={() => setIsConfirming(false)}
        >
          <AffectedRecords customerId={customer.id} />
        </ConfirmSheet>
      )}
    </>
  );
}
