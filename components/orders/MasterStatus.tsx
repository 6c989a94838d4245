import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/tokens';
import { useProductQuery } from '@/hooks/useProductQueries';
import { formatYen } from '@/utils/numberFormat';

import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { TextButton } from '../ui/TextButton';

interface MasterStatusProps {
  productCode: string;
  /** Undefined while the typed price is invalid. */
  unitPrice: number | undefined;
  onRegister(): void;
}

export function UnregisteredBadge(): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t('products.unregisteredBadge')} tone="warning" />;
}

export function MasterPriceText({ masterPrice }: { masterPrice: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <AppText variant="caption" color="textSecondary">
      {t('products.masterPrice', { price: formatYen(masterPrice) })}
    </AppText>
  );
}

/** Compares an order line with the master: offers to add an unregistered code, or shows a differing price. */
export function MasterStatus({ productCode, unitPrice, onRegister }: MasterStatusProps): ReactNode {
  const { t } = useTranslation();
  const product = useProductQuery(productCode).data;

  if (product === undefined || productCode.trim() === '') return null;
  if (product !== null) {
    return product.unitPrice !== unitPrice && <MasterPriceText masterPrice={product.unitPrice} />;
  }
  return (
    <View style={styles.offer}>
      <UnregisteredBadge />
      <TextButton
        label={t('products.register')}
        aria-label={t('products.registerCode', { code: productCode })}
        onPress={onRegister}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
});
