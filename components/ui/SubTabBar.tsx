import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useThemeColors } from '@/hooks/useThemeColors';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SubTabBarProps<Value> {
  tabs: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect(value: NoInfer<Value>): void;
}

/** Underlined tabs that fill the width, and scroll when large text makes them wider. */
export function SubTabBar<Value extends string>({
  tabs,
  selectedValue,
  onSelect,
}: SubTabBarProps<Value>): ReactNode {
  const colors = useThemeColors();
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.bar}
    >
      {tabs.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            style={[styles.tab, { borderColor: isSelected ? colors.primaryText : colors.border }]}
          >
            <AppText variant="label" color={isSelected ? 'primaryText' : 'textSecondary'}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    paddingHorizontal: 2,
  },
});
