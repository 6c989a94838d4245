import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_SHADOW, RADIUS, SPACING, type ColorName, type TextVariant } from '@/constants/tokens';
import { useThemeColors } from '@/hooks/useThemeColors';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface StatisticProps {
  label: string;
  value: string;
  color?: ColorName;
  variant?: TextVariant;
}

/** A caption above a figure. */
export function Statistic({ label, value, color, variant = 'rowTitle' }: StatisticProps): ReactNode {
  return (
    <View>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText variant={variant} color={color} isNumeric>
        {value}
      </AppText>
    </View>
  );
}

/** A statistic on its own card. */
export function StatisticTile({ onPress, ...statistic }: StatisticProps & { onPress?(): void }): ReactNode {
  const colors = useThemeColors();
  const tileProps = {
    'aria-label': `${statistic.label}, ${statistic.value}`,
    style: [styles.tile, { backgroundColor: colors.surface }],
    children: <Statistic variant="statistic" {...statistic} />,
  };
  return onPress ? <Touchable onPress={onPress} {...tileProps} /> : <View accessible {...tileProps} />;
}

/** Gives tiles equal widths, and wraps plain statistics when their figures are long. */
export function StatisticRow({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACING.sm },
  tile: {
    flex: 1,
    borderRadius: RADIUS.card,
    paddingVertical: 10,
    paddingLeft: 10,
    paddingRight: 2,
    boxShadow: CARD_SHADOW,
  },
});
