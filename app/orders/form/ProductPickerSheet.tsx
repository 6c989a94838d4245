import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SearchField } from '@/components/forms/SearchField';
import { toSingleSection } from '@/components/layout/listItems';
import { ListLayout } from '@/components/layout/ListLayout';
import { ProductRow } from '@/components/orders/ProductRow';
import { Sheet } from '@/components/sheets/Sheet';
import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/tokens';
import { parseProductReference, type PricedProduct, type ProductReference } from '@/domain/product';
import { useProductSuggestionsQuery } from '@/hooks/useProductQueries';

interface ProductChoicesProps {
  customerId: string | null;
  /** A known product has the customer's price. A new one has only the search text as its code or name. */
  onSelect(product: PricedProduct | ProductReference): void;
}

function ProductChoices({ customerId, onSelect }: ProductChoicesProps): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useProductSuggestionsQuery(searchText, customerId);

  return (
    <>
      <ListLayout
        query={query}
        toolbar={
          <SearchField
            placeholder={t('products.searchPlaceholder')}
            value={searchText}
            onChangeText={setSearchText}
          />
        }
        getSections={(products) => toSingleSection(products)}
        getRowKey={(product) => product.productKey}
        renderRow={(product) => (
          <ProductRow product={product} searchText={searchText} onPress={() => onSelect(product)} />
        )}
        emptyState={{
          icon: 'cube-outline',
          message: searchText === '' ? t('products.noSuggestions') : t('common.noMatch'),
        }}
      />
      <Button
        variant={query.data?.length === 0 ? 'primary' : 'surface'}
        icon="create-outline"
        label={t('products.enterNew')}
        onPress={() => onSelect(parseProductReference(searchText))}
        style={styles.newProductButton}
      />
    </>
  );
}

export function ProductPickerSheet({
  onClose,
  ...choiceProps
}: ProductChoicesProps & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('products.choose')} isFullHeight onClose={onClose}>
      <ProductChoices {...choiceProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  newProductButton: { marginHorizontal: SPACING.gutter, marginVertical: SPACING.md },
});
