import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { CARD_SHADOW, RADIUS, SPACING } from '@/constants/tokens';
import { useThemeColors } from '@/hooks/useThemeColors';

/** A padded surface. */
export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const colors = useThemeColors();
  return <View style={[styles.card, { backgroundColor: colors.surface }, style]} {...viewProps} />;
}

export function Divider(): ReactNode {
  const colors = useThemeColors();
  return <View style={[styles.divider, { backgroundColor: colors.border }]} />;
}

/** A card without padding that puts a divider between its children. For a long list, use `ListLayout`. */
export function RowGroup({ children }: PropsWithChildren): ReactNode {
  return (
    <Card style={styles.rowGroup}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, rowIndex) => (
          <Fragment key={row.key}>
            {rowIndex > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: SPACING.lg, boxShadow: CARD_SHADOW },
  rowGroup: { padding: 0 },
  divider: { height: 1 },
});
