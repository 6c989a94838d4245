import type { TFunction } from 'i18next';

import type { OrderSummary } from '@/database/repositories/orderLists';

/** `ゆずぽん酢 +2` */
export function describeOrderProducts({ productLabel, lineCount }: OrderSummary, t: TFunction): string {
  return lineCount > 1
    ? t('orders.moreProducts', { product: productLabel, otherCount: lineCount - 1 })
    : productLabel;
}
