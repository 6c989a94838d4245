import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CustomerField } from '@/components/customers/CustomerField';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { Chip } from '@/components/ui/Chip';
import { SPACING } from '@/constants/tokens';
import { ORDER_KINDS } from '@/domain/order';

import type { OrderForm } from './orderFormTypes';
import { useLineRepricing } from './useLineRepricing';

interface OrderHeaderFieldsProps {
  form: OrderForm;
  isCustomerDeleted: boolean;
  /** False when the lines come from a saved order, whose prices are final. */
  repricesLines: boolean;
}

export function OrderHeaderFields({
  form,
  repricesLines,
  isCustomerDeleted,
}: OrderHeaderFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const repriceLines = useLineRepricing(form);
  const customerId = useWatch({ control, name: 'customerId' });
  const kindField = useController({ control, name: 'kind' }).field;

  return (
    <>
      <CustomerField
        control={control}
        name="customerId"
        onSelect={
          repricesLines ? ({ id }) => repriceLines({ previousId: customerId, selectedId: id }) : undefined
        }
        subtitle={isCustomerDeleted && customerId === null ? t('orders.deletedCustomerHint') : undefined}
      />
      <View style={styles.row}>
        {ORDER_KINDS.map((kind) => (
          <Chip
            key={kind}
            role="radio"
            label={t(`orders.kinds.${kind}`)}
            isSelected={kind === kindField.value}
            onPress={() => kindField.onChange(kind)}
          />
        ))}
        <View style={styles.date}>
          <DateTimeField
            control={control}
            name="date"
            label={t('orders.fields.date')}
            mode="date"
            isLabelHidden
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  date: { flexGrow: 1, flexBasis: 140 },
});
