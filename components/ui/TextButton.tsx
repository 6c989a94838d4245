import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName, TextVariant } from '@/constants/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface TextButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: TextVariant;
  color?: ColorName;
}

/** A button without a background, for headers and secondary actions. */
export function TextButton({
  label,
  icon,
  variant = 'label',
  color = 'primaryText',
  style,
  ...touchableProps
}: TextButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant={variant} color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 2 },
  label: { flexShrink: 1 },
});
