import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/tokens';

import { AppText } from '../ui/AppText';

interface TabScreenLayoutProps {
  title: string;
  /** Shown after the title, such as a count. */
  subtitle?: string;
  headerActions: ReactNode;
  children: ReactNode;
}

/** The frame of the four tab screens, with their large title. */
export function TabScreenLayout({
  title,
  subtitle,
  headerActions,
  children,
}: TabScreenLayoutProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" variant="tabTitle">
            {title}
          </AppText>
          <AppText variant="rowTitle" color="textSecondary">
            {subtitle}
          </AppText>
        </View>
        {headerActions}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
  },
  titles: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
});
