import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/tokens';

import { detectDoubleTap } from './doubleTapGuard';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  /** Accepts rapid taps, as a keypad or a stepper must. Other controls ignore the second half of a double tap. */
  isRepeatable?: boolean;
  onPress(): void;
}

/** The base of every control: a 44 pt target with a role, pressed feedback and a disabled state. */
export function Touchable({
  style,
  disabled,
  isRepeatable,
  onPress,
  ...pressableProps
}: TouchableProps): ReactNode {
  // A busy control keeps its full contrast, so that its spinner is visible.
  const isDimmed = disabled && !pressableProps['aria-busy'];

  function handlePress(event?: GestureResponderEvent): void {
    const isDoubleTap = event !== undefined && detectDoubleTap(event.nativeEvent);
    if (isRepeatable || !isDoubleTap) onPress();
  }

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, isDimmed && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
