import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ImeSafeInput } from '@/components/forms/ImeSafeInput';
import { useInputBoxStyle } from '@/components/forms/useInputBoxStyle';
import { IconButton } from '@/components/ui/IconButton';
import { useServices } from '@/contexts/ServicesContext';
import { stepQuantity } from '@/domain/orderEntry';

import type { OrderLineProps } from './orderFormTypes';

const CHARACTER_WIDTH = 10;

/** Where one less would not be a positive quantity, the minus button removes the line. */
export function QuantityStepper({
  form: { control },
  lineIndex,
  onRemove,
  productLabel: product,
}: OrderLineProps & { productLabel: string }): ReactNode {
  const { t } = useTranslation();
  const { playHaptic } = useServices();
  const { fontScale } = useWindowDimensions();
  const { field, fieldState } = useController({ control, name: `lines.${lineIndex}.quantity` });
  const boxStyle = useInputBoxStyle({ hasError: fieldState.invalid });
  const decreasedQuantity = stepQuantity(field.value, -1);
  const increasedQuantity = stepQuantity(field.value, 1);
  const isAtMinimum = decreasedQuantity === null && increasedQuantity !== null;

  function changeQuantity(quantity: string | null): void {
    playHaptic('selection');
    field.onChange(quantity);
  }

  return (
    <View style={styles.stepper}>
      {isAtMinimum ? (
        <IconButton
          variant="neutral"
          icon="trash-outline"
          label={t('orders.removeLine', { product })}
          onPress={() => onRemove(lineIndex)}
        />
      ) : (
        <IconButton
          variant="neutral"
          icon="remove"
          isRepeatable
          label={t('orders.decreaseQuantity', { product })}
          disabled={decreasedQuantity === null}
          onPress={() => changeQuantity(decreasedQuantity)}
        />
      )}
      <ImeSafeInput
        aria-label={t('orders.quantityOf', { product })}
        value={field.value}
        onChangeText={field.onChange}
        keyboardType="decimal-pad"
        selectTextOnFocus
        style={[boxStyle, styles.input, { width: (field.value.length + 1) * CHARACTER_WIDTH * fontScale }]}
      />
      <IconButton
        variant="tonal"
        icon="add"
        isRepeatable
        label={t('orders.increaseQuantity', { product })}
        disabled={increasedQuantity === null}
        onPress={() => changeQuantity(increasedQuantity)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  input: {
    minWidth: 50,
    maxWidth: 150,
    minHeight: 44,
    paddingHorizontal: 0,
    textAlign: 'center',
    fontWeight: '600',
  },
});
