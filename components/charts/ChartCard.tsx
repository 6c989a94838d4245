import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/tokens';

import { SignedColumnChart } from './SignedColumnChart';
import { SplitRow } from '../sales/SplitRow';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

/** A chart below its `label` and the description of its selected column. */
export function ChartCard(chartProps: ComponentProps<typeof SignedColumnChart>): ReactNode {
  const { label, columns, selectedIndex } = chartProps;
  return (
    <Card style={styles.card}>
      <SplitRow>
        <AppText role="heading" variant="section">
          {label}
        </AppText>
        <AppText variant="label" isNumeric>
          {columns[selectedIndex]?.description}
        </AppText>
      </SplitRow>
      <SignedColumnChart {...chartProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
});
