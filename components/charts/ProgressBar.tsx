import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import type { ColorName } from '@/constants/tokens';
import { useThemeColors } from '@/hooks/useThemeColors';

interface ProgressBarProps {
  /** Clamped to the range 0 to 1. */
  fraction: number;
  /** The accessible name. */
  label: string;
  height?: number;
  fillColor?: ColorName;
  trackColor?: ColorName;
}

export function ProgressBar({
  fraction,
  label,
  height = 8,
  fillColor = 'primary',
  trackColor = 'border',
}: ProgressBarProps): ReactNode {
  const colors = useThemeColors();
  const percentage = Math.min(Math.max(fraction, 0), 1) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percentage)}
    >
      <Svg width="100%" height={height}>
        <Rect width="100%" height={height} rx={height / 2} fill={colors[trackColor]} />
        <Rect width={`${percentage}%`} height={height} rx={height / 2} fill={colors[fillColor]} />
      </Svg>
    </View>
  );
}
