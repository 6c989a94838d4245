import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { useThemeColors } from '@/hooks/useThemeColors';

import type { IconName } from './Icon';
import { MenuRow } from './MenuRow';

interface SwitchRowProps {
  label: string;
  icon?: IconName;
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch's touch target. */
export function SwitchRow({ label, icon, value, onChange }: SwitchRowProps): ReactNode {
  const colors = useThemeColors();
  return (
    <MenuRow
      role="switch"
      aria-checked={value}
      label={label}
      icon={icon}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            thumbColor={colors.onFill}
            trackColor={{ true: colors.primary, false: colors.controlBorder }}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
