import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useId, useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { RADIUS, SPACING } from '@/constants/tokens';
import { registerOpenSheet } from '@/contexts/openSheetStore';
import { useThemeColors } from '@/hooks/useThemeColors';

import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

// Reanimated skips these animations when the system asks for reduced motion.
const BACKDROP_ANIMATION = FadeIn.duration(150);
const PANEL_ANIMATION = SlideInDown.duration(220);

interface SheetProps {
  title: string;
  onClose(): void;
  /** Fills the screen and leaves scrolling and padding to `children`, for a list. */
  isFullHeight?: boolean;
  /** Pinned below the content. */
  footer?: ReactNode;
  children: ReactNode;
}

function SheetPanel({ title, onClose, isFullHeight, footer, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    // An earlier toast would cover the sheet's buttons.
    Toast.hide();
    return registerOpenSheet();
  }, []);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  return (
    <View
      role="dialog"
      collapsable={false}
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View entering={BACKDROP_ANIMATION} style={StyleSheet.absoluteFill}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          style={[styles.fill, { backgroundColor: colors.backdrop }]}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + SPACING.xl }]}
      >
        <Animated.View
          entering={PANEL_ANIMATION}
          style={[
            styles.panel,
            isFullHeight && styles.fill,
            { backgroundColor: colors.background, paddingBottom: insets.bottom },
          ]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="header" numberOfLines={3} style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          {isFullHeight ? (
            children
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
          {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

/**
 * A bottom sheet that is open while it is mounted and its screen is focused. It renders in the root portal
 * host, not in a native modal, so toasts and the lock screen stay above it. As a result, `children` see the
 * app-wide contexts but not those of the screen.
 */
export function Sheet(props: SheetProps): ReactNode {
  const isFocused = useIsFocused();
  const sheetId = useId();

  // This runs before the portal mounts its content, so an input with autoFocus keeps its keyboard.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  if (!isFocused) return null;
  return (
    <Portal>
      <SheetPanel key={sheetId} {...props} />
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: { flexShrink: 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACING.sm, paddingLeft: SPACING.gutter },
  title: { flex: 1, marginVertical: SPACING.sm },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.lg },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
});
