import { useNavigation } from '@react-navigation/native';
import { createContext, useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/tokens';
import { useThemeColors } from '@/hooks/useThemeColors';

/** The padding that scrolling content needs at its end to clear the home indicator. */
export const ScrollEndPaddingContext = createContext<number>(SPACING.xl);

export interface ScreenLayoutProps {
  /** The title of the native stack header. */
  title: string;
  headerActions?: ReactNode;
  /** Laid out in a row and pinned above the home indicator or the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every stack screen. */
export function ScreenLayout({ title, headerActions, footer, children }: ScreenLayoutProps): ReactNode {
  const navigation = useNavigation();
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();

  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerRight: headerActions
        ? () => <View style={styles.headerActions}>{headerActions}</View>
        : undefined,
    });
  }, [navigation, title, headerActions]);

  // A deleted or error state replaces this layout while the screen stays open.
  useLayoutEffect(() => () => navigation.setOptions({ headerRight: undefined }), [navigation]);

  const footerStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    paddingBottom: insets.bottom + SPACING.md,
  };
  return (
    <View style={styles.screen}>
      <ScrollEndPaddingContext value={SPACING.xl + (footer ? 0 : insets.bottom)}>
        {children}
      </ScrollEndPaddingContext>
      {Boolean(footer) && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View style={[styles.footer, footerStyle]}>{footer}</View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  headerActions: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.sm },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    borderTopWidth: 1,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.md,
  },
});
