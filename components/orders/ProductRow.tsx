import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/tokens';
import type { ProductSummary } from '@/database/repositories/productLists';
import { getProductLabel } from '@/domain/product';

import { MasterPriceText, UnregisteredBadge } from './MasterStatus';
import { AmountText } from '../sales/AmountText';
import { AppText } from '../ui/AppText';
import { HighlightedText } from '../ui/HighlightedText';
import { ListRow } from '../ui/ListRow';

interface ProductRowProps extends Pick<ComponentProps<typeof ListRow>, 'actions' | 'onPress'> {
  product: ProductSummary;
  searchText: string;
}

export function ProductRow({ product, searchText, ...rowProps }: ProductRowProps): ReactNode {
  const { productCode, unitPrice, masterPrice } = product;
  return (
    <ListRow
      title={<HighlightedText text={getProductLabel(product)} searchText={searchText} />}
      trailing={
        <View style={styles.prices}>
          <AmountText amount={unitPrice} />
          {masterPrice !== null && masterPrice !== unitPrice && <MasterPriceText masterPrice={masterPrice} />}
        </View>
      }
      {...rowProps}
    >
      {productCode !== '' && (
        <View style={styles.code}>
          <AppText variant="secondary" color="textSecondary" numberOfLines={1}>
            <HighlightedText text={productCode} searchText={searchText} />
          </AppText>
          {masterPrice === null && <UnregisteredBadge />}
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  prices: { alignItems: 'flex-end' },
  code: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
});
