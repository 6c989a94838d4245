import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface MenuRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  icon?: IconName;
  value?: string;
  /** Defaults to a chevron. */
  trailing?: ReactNode;
  isDestructive?: boolean;
}

/** A row of Settings or of a menu sheet. */
export function MenuRow({
  label,
  icon,
  value,
  trailing = <Icon name="chevron-forward" size={16} color="textSecondary" />,
  isDestructive,
  ...touchableProps
}: MenuRowProps): ReactNode {
  return (
    <Touchable aria-label={value ? `${label}, ${value}` : label} style={styles.row} {...touchableProps}>
      {icon && <Icon name={icon} color={isDestructive ? 'dangerText' : 'primaryText'} />}
      <AppText color={isDestructive ? 'dangerText' : 'text'} style={styles.label}>
        {label}
      </AppText>
      {value !== undefined && (
        <AppText variant="secondary" color="textSecondary" numberOfLines={2} style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  label: { flex: 1 },
  value: { maxWidth: '52%', textAlign: 'right' },
});
