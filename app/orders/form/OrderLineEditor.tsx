import { useEffect, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextField } from '@/components/forms/TextField';
import { SPACING } from '@/constants/tokens';
import type { PricedProduct } from '@/domain/product';

import type { OrderLineProps } from './orderFormTypes';
import { ProductSuggestionChips } from './ProductSuggestionChips';

/** The inputs of a line other than its quantity. Typing a code or a name offers the matching products. */
export function OrderLineEditor({ form, lineIndex }: OrderLineProps): ReactNode {
  const { t } = useTranslation();
  const { control, getValues, setValue, subscribe } = form;
  const name = `lines.${lineIndex}` as const;
  const customerId = useWatch({ control, name: 'customerId' });
  const [searchText, setSearchText] = useState('');
  // Focusing the first required input that is empty also scrolls a new line into view.
  const firstEmptyField = (['productName', 'unitPrice'] as const).find(
    (field) => getValues(`${name}.${field}`) === '',
  );

  useEffect(() => {
    const searchedFields = [`${name}.productCode`, `${name}.productName`] as const;
    return subscribe({
      formState: { values: true },
      callback(change) {
        const changedField = searchedFields.find((field) => field === change.name);
        if (changedField) setSearchText(getValues(changedField));
      },
    });
  }, [subscribe, getValues, name]);

  function applyProduct(product: PricedProduct): void {
    for (const field of ['productCode', 'productName', 'unitPrice'] as const) {
      setValue(`${name}.${field}`, String(product[field]), { shouldDirty: true });
    }
    setSearchText('');
  }

  return (
    <View style={styles.editor}>
      <TextField
        control={control}
        name={`${name}.productName`}
        label={t('products.fields.name')}
        autoFocus={firstEmptyField === 'productName'}
      />
      <ProductSuggestionChips searchText={searchText} customerId={customerId} onSelect={applyProduct} />
      <View style={styles.row}>
        <View style={styles.column}>
          <TextField
            control={control}
            name={`${name}.productCode`}
            label={t('products.fields.code')}
            autoCapitalize="characters"
          />
        </View>
        <View style={styles.column}>
          <TextField
            control={control}
            name={`${name}.unitPrice`}
            label={t('products.fields.unitPrice')}
            placeholder="¥"
            keyboardType="number-pad"
            autoFocus={firstEmptyField === 'unitPrice'}
          />
        </View>
      </View>
      <TextField
        control={control}
        name={`${name}.description`}
        label={t('orders.fields.description')}
        placeholder={t('orders.descriptionPlaceholder')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: SPACING.sm, paddingBottom: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.sm },
  column: { flex: 1 },
});
