import { PortalProvider } from '@gorhom/portal';
import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';

import { ToastHost } from '@/components/ui/ToastHost';
import { useOpenSheetStore } from '@/contexts/openSheetStore';
import { useServices } from '@/contexts/ServicesContext';
import { useThemeColors } from '@/hooks/useThemeColors';

import { StackNavigator } from './StackNavigator';
import { CallLogOffer } from '../activities/CallLogOffer';
import { PendingPhotoRecovery } from '../handbook/PendingPhotoRecovery';

function HiddenBehindSheets({ children }: PropsWithChildren): ReactNode {
  const isSheetOpen = useOpenSheetStore((state) => state.openSheetCount > 0);
  return (
    <View aria-hidden={isSheetOpen} collapsable={false} style={styles.screens}>
      {children}
    </View>
  );
}

export function RootNavigator(): ReactNode {
  const { hideSplashScreen } = useServices();
  const colors = useThemeColors();
  const theme: Theme = {
    ...DefaultTheme,
    dark: useColorScheme() === 'dark',
    colors: {
      primary: colors.primaryText,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }} onReady={hideSplashScreen}>
      <PortalProvider>
        <HiddenBehindSheets>
          <StackNavigator />
        </HiddenBehindSheets>
        <CallLogOffer />
        <PendingPhotoRecovery />
      </PortalProvider>
      <ToastHost />
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
