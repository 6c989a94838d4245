import type { ReactNode } from 'react';

import { formatYen } from '@/utils/numberFormat';

import { AppText, type AppTextProps } from '../ui/AppText';

/** A yen amount. A negative one is red. */
export function AmountText({ amount, color, ...textProps }: AppTextProps & { amount: number }): ReactNode {
  return (
    <AppText variant="rowTitle" color={amount < 0 ? 'dangerText' : color} isNumeric {...textProps}>
      {formatYen(amount)}
    </AppText>
  );
}
