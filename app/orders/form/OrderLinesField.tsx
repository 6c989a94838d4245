import { useEffect, useState, type ReactNode } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldFrame } from '@/components/forms/FieldFrame';
import { AppText } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TextButton } from '@/components/ui/TextButton';
import { MAX_ORDER_LINE_COUNT } from '@/constants/limits';
import { SPACING } from '@/constants/tokens';
import { toLineValues } from '@/domain/orderEntry';
import type { ProductReference } from '@/domain/product';
import { useToast } from '@/hooks/useToast';

import { RepeatLastSaleButton, UsualProductChips } from './CustomerShortcuts';
import type { OrderForm } from './orderFormTypes';
import { OrderLineRow } from './OrderLineRow';
import { ProductPickerSheet } from './ProductPickerSheet';

/** Shows the error of the lines as a whole: no lines, or a total above the limit. */
function LinesError({ form: { control, getFieldState, trigger } }: { form: OrderForm }): ReactNode {
  const lines = useWatch({ control, name: 'lines' });
  const { errors } = useFormState({ control, name: 'lines' });
  const error = errors.lines?.root ?? errors.lines;

  // The form revalidates only the field that changed, but the total and "name or code" span several fields.
  useEffect(() => {
    if (getFieldState('lines').invalid) trigger('lines');
  }, [lines, getFieldState, trigger]);

  return error?.message !== undefined && <FieldFrame error={error} />;
}

export function OrderLinesField({
  form,
  offersLastSale,
}: {
  form: OrderForm;
  offersLastSale: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { showError } = useToast();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'lines' });
  const customerId = useWatch({ control: form.control, name: 'customerId' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function addLines(products: ProductReference[]): void {
    if (fields.length + products.length > MAX_ORDER_LINE_COUNT) showError(t('orders.errors.tooManyLines'));
    else append(products.map(toLineValues), { shouldFocus: false });
  }

  return (
    <>
      {offersLastSale && customerId !== null && (
        <RepeatLastSaleButton form={form} customerId={customerId} onAdd={addLines} />
      )}
      <View style={styles.lines}>
        <SectionHeader
          title={t('orders.lines')}
          trailing={<TextButton icon="add" label={t('products.add')} onPress={() => setIsPickerOpen(true)} />}
        />
        <RowGroup>
          {fields.length === 0 && (
            <AppText color="textSecondary" isCentered style={styles.emptyMessage}>
              {t('orders.emptyLines')}
            </AppText>
          )}
          {fields.map((field, lineIndex) => (
            <OrderLineRow key={field.id} form={form} lineIndex={lineIndex} onRemove={remove} />
          ))}
        </RowGroup>
      </View>
      <LinesError form={form} />
      {customerId !== null && <UsualProductChips form={form} customerId={customerId} onAdd={addLines} />}
      {isPickerOpen && (
        <ProductPickerSheet
          customerId={customerId}
          onSelect={(product) => {
            setIsPickerOpen(false);
            addLines([product]);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // SectionHeader includes its own spacing, so this cancels the form's gap.
  lines: { marginTop: -SPACING.md },
  emptyMessage: { padding: SPACING.xl },
});
