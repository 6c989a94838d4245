import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Statistic } from '@/components/ui/Statistic';
import { getSignedTotal } from '@/domain/order';
import { calculateTypedAmount } from '@/domain/orderEntry';
import { formatYen } from '@/utils/numberFormat';

import type { OrderForm } from './orderFormTypes';

export function OrderFormTotal({ form: { control } }: { form: OrderForm }): ReactNode {
  const { t } = useTranslation();
  const [kind, lines] = useWatch({ control, name: ['kind', 'lines'] });
  const total = lines.reduce((sum, line) => sum + (calculateTypedAmount(line) ?? 0), 0);
  const label = t('orders.total', { count: lines.length });
  const value = formatYen(getSignedTotal({ kind, total }));

  return (
    <View accessible aria-label={`${label}, ${value}`} style={styles.total}>
      <Statistic
        variant="statistic"
        label={label}
        value={value}
        color={kind === 'return' ? 'dangerText' : 'text'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  total: { minWidth: '48%', flexShrink: 1 },
});
