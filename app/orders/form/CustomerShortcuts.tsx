import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldFrame } from '@/components/forms/FieldFrame';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipScroller } from '@/components/ui/ChipScroller';
import { excludeProducts } from '@/domain/orderEntry';
import { getProductLabel, type ProductReference } from '@/domain/product';
import { useDateFormatter } from '@/hooks/useLocale';
import { useLastSaleQuery } from '@/hooks/useOrderQueries';
import { useCustomerProductsQuery } from '@/hooks/useProductQueries';

import type { OrderForm } from './orderFormTypes';

const MAX_USUAL_PRODUCT_COUNT = 15;

interface ShortcutProps {
  form: OrderForm;
  customerId: string;
  onAdd(products: ProductReference[]): void;
}

/** Adds the lines of the customer's last sale. A product that is already on the form keeps its input. */
export function RepeatLastSaleButton({ form: { control }, customerId, onAdd }: ShortcutProps): ReactNode {
  const { t } = useTranslation();
  const { formatShortDate } = useDateFormatter();
  const lines = useWatch({ control, name: 'lines' });
  const lastSale = useLastSaleQuery(customerId).data;
  if (!lastSale) return null;

  const missingLines = excludeProducts(lastSale.lines, lines);
  if (missingLines.length === 0) {
    return <Banner tone="success" icon="checkmark-circle-outline" message={t('orders.lastSaleAdded')} />;
  }
  return (
    <Button
      variant="surface"
      icon="repeat"
      label={t('orders.repeatLastSale', {
        date: formatShortDate(lastSale.date),
        count: lastSale.lines.length,
      })}
      onPress={() => onAdd(missingLines)}
    />
  );
}

export function UsualProductChips({ form: { control }, customerId, onAdd }: ShortcutProps): ReactNode {
  const { t } = useTranslation();
  const lines = useWatch({ control, name: 'lines' });
  const customerProducts = useCustomerProductsQuery(customerId).data ?? [];
  const usualProducts = excludeProducts(customerProducts.slice(0, MAX_USUAL_PRODUCT_COUNT), lines);

  if (usualProducts.length === 0) return null;
  return (
    <FieldFrame label={t('orders.usualProducts')}>
      <ChipScroller>
        {usualProducts.map((product) => (
          <Chip
            key={product.productKey}
            leadingIcon="add"
            label={getProductLabel(product)}
            aria-label={t('orders.addUsualProduct', { product: getProductLabel(product) })}
            onPress={() => onAdd([product])}
          />
        ))}
      </ChipScroller>
    </FieldFrame>
  );
}
