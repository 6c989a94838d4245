import { useEffect, useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { CustomerSummary } from '@/database/repositories/customerLists';
import { useCustomerQuery, useIsCustomerDeleted } from '@/hooks/useCustomerQueries';

import { CustomerPickerSheet } from './CustomerPickerSheet';
import { CustomerAvatar } from './CustomerStatus';
import { FieldFrame } from '../forms/FieldFrame';
import type { FieldProps } from '../forms/fieldProps';
import { PickerBox } from '../forms/PickerBox';
import { Avatar } from '../ui/Avatar';
import { RowGroup } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

interface CustomerFieldProps<Values extends FieldValues, Output> extends Pick<
  FieldProps<Values, Output>,
  'control' | 'name'
> {
  /** An optional customer is a labelled, clearable box. A required one is the card at the top of a form. */
  isOptional?: boolean;
  /** Shown under the name on the card. */
  subtitle?: string;
  onSelect?(customer: CustomerSummary): void;
}

/** A field whose value is a customer ID or null. */
export function CustomerField<Values extends FieldValues, Output>({
  control,
  name,
  isOptional,
  subtitle,
  onSelect,
}: CustomerFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const customer = useCustomerQuery(field.value).data;
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  // A restored draft can refer to a customer that has been deleted since.
  const isDeleted = useIsCustomerDeleted(field.value);
  const { onChange } = field;
  useEffect(() => {
    if (isDeleted) onChange(null);
  }, [isDeleted, onChange]);

  function selectCustomer(selectedCustomer: CustomerSummary): void {
    setIsPickerOpen(false);
    field.onChange(selectedCustomer.id);
    onSelect?.(selectedCustomer);
  }

  return (
    <FieldFrame label={isOptional ? t('customers.customer') : undefined} error={fieldState.error}>
      {isOptional ? (
        <PickerBox
          label={t('customers.customer')}
          valueText={customer?.name ?? null}
          placeholder={t('common.notSet')}
          icon="person-outline"
          onPress={() => setIsPickerOpen(true)}
          onClear={() => field.onChange(null)}
        />
      ) : (
        <RowGroup>
          <ListRow
            title={customer?.name ?? t('customers.choose')}
            subtitle={subtitle}
            leading={customer ? <CustomerAvatar customer={customer} /> : <Avatar icon="person-outline" />}
            trailing={<Icon name="chevron-forward" size={16} color="textSecondary" />}
            onPress={() => setIsPickerOpen(true)}
          />
        </RowGroup>
      )}
      {isPickerOpen && (
        <CustomerPickerSheet
          selectedIds={[field.value]}
          onSelect={selectCustomer}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
