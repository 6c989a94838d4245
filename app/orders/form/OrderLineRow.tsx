import { memo, useState, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldFrame } from '@/components/forms/FieldFrame';
import { MasterStatus } from '@/components/orders/MasterStatus';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { TextButton } from '@/components/ui/TextButton';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/tokens';
import { orderLineSchema } from '@/domain/order';
import { calculateTypedAmount } from '@/domain/orderEntry';
import { getProductLabel, unitPriceSchema } from '@/domain/product';
import { useRegisterProduct } from '@/hooks/useRegisterProduct';
import { formatYen, NO_VALUE_TEXT } from '@/utils/numberFormat';
import { joinDetails } from '@/utils/text';

import type { OrderLineProps } from './orderFormTypes';
import { OrderLineEditor } from './OrderLineEditor';
import { QuantityStepper } from './QuantityStepper';

/** Subscribes only to its own line, so that typing in one line does not render the others. */
export const OrderLineRow = memo(function OrderLineRow(props: OrderLineProps): ReactNode {
  const { form, lineIndex } = props;
  const { t } = useTranslation();
  const registerProduct = useRegisterProduct();
  const name = `lines.${lineIndex}` as const;
  // Subscriptions match by prefix, so `lines.1` alone would also receive the changes of `lines.10`.
  const fieldNames = [
    `${name}.productCode`,
    `${name}.productName`,
    `${name}.description`,
    `${name}.quantity`,
    `${name}.unitPrice`,
  ] as const;
  const [productCode = '', productName = '', description = '', quantity = '', unitPriceText = ''] = useWatch({
    control: form.control,
    name: fieldNames,
  });
  const errors = useFormState({ control: form.control, name: fieldNames }).errors.lines?.[lineIndex];
  const line = { productCode, productName, description, quantity, unitPrice: unitPriceText };

  const [isExpanded, setIsExpanded] = useState(() => !orderLineSchema.safeParse(line).success);
  const hasEditorError = Boolean(
    errors?.productCode ?? errors?.productName ?? errors?.description ?? errors?.unitPrice,
  );
  if (hasEditorError && !isExpanded) setIsExpanded(true);

  const productLabel = getProductLabel(line) || t('orders.newLine');
  const unitPrice = unitPriceSchema.safeParse(unitPriceText).data;
  const amount = calculateTypedAmount(line);
  const amountText = amount === null ? NO_VALUE_TEXT : formatYen(amount);

  async function registerLineProduct(): Promise<void> {
    if (await form.trigger(fieldNames)) registerProduct(orderLineSchema.parse(line));
  }

  return (
    <View style={styles.line}>
      <Touchable
        aria-label={`${t('orders.editLine', { product: productLabel })}, ${amountText}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.titleRow}
      >
        <AppText variant="rowTitle" numberOfLines={2} style={styles.title}>
          {productLabel}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={14} color="textSecondary" />
        <AppText variant="rowTitle" isNumeric style={styles.amount}>
          {amountText}
        </AppText>
      </Touchable>
      {isExpanded && <OrderLineEditor {...props} />}
      <FieldFrame error={errors?.quantity}>
        <View style={styles.quantityRow}>
          <View style={styles.details}>
            <AppText variant="secondary" color="textSecondary" numberOfLines={3}>
              {isExpanded
                ? t('orders.fields.quantity')
                : joinDetails([productCode, unitPrice !== undefined && formatYen(unitPrice), description])}
            </AppText>
            <MasterStatus productCode={productCode} unitPrice={unitPrice} onRegister={registerLineProduct} />
          </View>
          <QuantityStepper {...props} productLabel={productLabel} />
        </View>
      </FieldFrame>
      {isExpanded && (
        <TextButton
          color="dangerText"
          label={t('orders.removeThisLine')}
          onPress={() => props.onRemove(lineIndex)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  line: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, paddingTop: SPACING.xs },
  title: { flexShrink: 1, marginVertical: 6 },
  amount: { marginLeft: 'auto', paddingLeft: SPACING.xs },
  quantityRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  details: { flex: 1 },
});
