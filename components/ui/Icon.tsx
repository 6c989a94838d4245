import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactNode } from 'react';

import type { ColorName } from '@/constants/tokens';
import { useThemeColors } from '@/hooks/useThemeColors';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative glyph. The control that contains it provides the accessible name. */
export function Icon({ name, size = 20, color = 'primaryText' }: IconProps): ReactNode {
  const colors = useThemeColors();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
