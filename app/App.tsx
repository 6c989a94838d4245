import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ServicesContext } from '@/contexts/ServicesContext';
import { useThemeColors } from '@/hooks/useThemeColors';
import { createTranslator, selectLanguage } from '@/i18n/createTranslator';
import type { AppServices } from '@/services/AppServices';

import { LockGate } from './lock/LockGate';
import { RootNavigator } from './navigation/RootNavigator';
import { RootErrorScreen } from './RootErrorScreen';
import { StartupGate } from './StartupGate';

export function App({ services }: { services: AppServices }): ReactNode {
  const colors = useThemeColors();
  const [translator] = useState(() => createTranslator(selectLanguage(services.getLanguageCodes())));

  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={translator}>
        <GestureHandlerRootView style={[styles.root, { backgroundColor: colors.background }]}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <StatusBar style="auto" />
              <ErrorBoundary
                fallbackRender={({ resetErrorBoundary }) => (
                  <RootErrorScreen messageKey="shell.unexpectedError" onRetry={resetErrorBoundary} />
                )}
              >
                <StartupGate>
                  <LockGate>
                    <RootNavigator />
                  </LockGate>
                </StartupGate>
              </ErrorBoundary>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
