import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MasterStatus } from '@/components/orders/MasterStatus';
import { AmountText } from '@/components/sales/AmountText';
import { SplitRow } from '@/components/sales/SplitRow';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/tokens';
import type { OrderLine } from '@/database/schema';
import { getProductLabel } from '@/domain/product';
import { useRegisterProduct } from '@/hooks/useRegisterProduct';
import { formatNumber, formatYen } from '@/utils/numberFormat';
import { joinDetails } from '@/utils/text';

export function SavedOrderLine({ line }: { line: OrderLine }): ReactNode {
  const registerProduct = useRegisterProduct();
  const calculationText = `${formatYen(line.unitPrice)} × ${formatNumber(Number(line.quantity))}`;

  return (
    <View style={styles.line}>
      <AppText variant="rowTitle" selectable>
        {getProductLabel(line)}
      </AppText>
      <SplitRow>
        <AppText variant="secondary" color="textSecondary">
          {joinDetails([line.productCode, calculationText])}
        </AppText>
        <AmountText amount={line.amount} style={styles.amount} />
      </SplitRow>
      {line.description !== null && <AppText variant="secondary">{line.description}</AppText>}
      <MasterStatus
        productCode={line.productCode}
        unitPrice={line.unitPrice}
        onRegister={() => registerProduct(line)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  amount: { marginLeft: 'auto' },
});
