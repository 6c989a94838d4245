import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppMark } from '@/components/ui/AppMark';
import { useOpenSheetStore } from '@/contexts/openSheetStore';
import { useServices } from '@/contexts/ServicesContext';
import { useThemeColors } from '@/hooks/useThemeColors';

import { AuthenticationPanel } from './AuthenticationPanel';

/** Makes Android's back button leave the app, so that it does not reach a hidden screen or sheet. */
function useExitOnBackPress(): void {
  const openSheetCount = useOpenSheetStore((state) => state.openSheetCount);

  // BackHandler calls the newest listener first, so this subscribes again after a hidden sheet opens.
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, [openSheetCount]);
}

/** Dismisses the keyboard, also when a hidden input takes the focus later. */
function useDismissedKeyboard(): void {
  useEffect(() => {
    Keyboard.dismiss();
    const subscription = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, []);
}

export function LockScreen(): ReactNode {
  const { t } = useTranslation();
  const { hideSplashScreen } = useServices();
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  useExitOnBackPress();
  useDismissedKeyboard();

  useEffect(() => {
    hideSplashScreen();
  }, [hideSplashScreen]);

  return (
    <View
      aria-modal
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.background, paddingTop: insets.top }]}
    >
      <AuthenticationPanel header={<AppMark />} title={t('lock.enterPasscode')} />
    </View>
  );
}
