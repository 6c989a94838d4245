import type { TFunction } from 'i18next';

import type { SalesTotals } from '@/domain/salesProgress';
import { formatYen } from '@/utils/numberFormat';
import { joinDetails } from '@/utils/text';

/** `86 orders · 2 returns` */
export function describeOrderCounts({ saleCount, returnCount }: SalesTotals, t: TFunction): string {
  return joinDetails([
    t('progress.orderCount', { count: saleCount }),
    returnCount > 0 && t('progress.returnCount', { count: returnCount }),
  ]);
}

export function describeRemainingAmount(remainingAmount: number, t: TFunction): string {
  return remainingAmount === 0
    ? t('progress.targetReached')
    : t('progress.remainingAmount', { amount: formatYen(remainingAmount) });
}
