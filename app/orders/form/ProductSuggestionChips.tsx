import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { ChipScroller } from '@/components/ui/ChipScroller';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/tokens';
import type { PricedProduct } from '@/domain/product';
import { useProductSuggestionsQuery } from '@/hooks/useProductQueries';
import { useThemeColors } from '@/hooks/useThemeColors';
import { joinDetails } from '@/utils/text';

const MAX_CHIP_COUNT = 8;

interface ProductSuggestionChipsProps {
  searchText: string;
  customerId: string | null;
  onSelect(product: PricedProduct): void;
}

/** Rendered between the name and code inputs, so it is visible with either. Its constant height keeps them stationary. */
export function ProductSuggestionChips({
  searchText,
  customerId,
  onSelect,
}: ProductSuggestionChipsProps): ReactNode {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const products = useProductSuggestionsQuery(searchText, customerId).data ?? [];

  return (
    <View style={[styles.bar, { backgroundColor: colors.surfaceSecondary }]}>
      {searchText === '' || products.length === 0 ? (
        <AppText variant="caption" color="textSecondary">
          {t('products.suggestionHint')}
        </AppText>
      ) : (
        <ChipScroller>
          {products.slice(0, MAX_CHIP_COUNT).map((product) => (
            <Chip
              key={product.productKey}
              label={joinDetails([product.productCode, product.productName])}
              onPress={() => onSelect(product)}
            />
          ))}
        </ChipScroller>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginHorizontal: -SPACING.gutter,
    paddingHorizontal: SPACING.gutter,
  },
});
