import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { StateMessage } from '@/components/layout/StateMessage';
import { useServices } from '@/contexts/ServicesContext';
import type { TranslationKey } from '@/i18n/types';

interface RootErrorScreenProps {
  messageKey: TranslationKey;
  onRetry(): void;
}

/** Replaces the whole app after a failed startup or an uncaught render error. */
export function RootErrorScreen({ messageKey, onRetry }: RootErrorScreenProps): ReactNode {
  const { t } = useTranslation();
  const { hideSplashScreen } = useServices();

  useEffect(() => {
    hideSplashScreen();
  }, [hideSplashScreen]);

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <StateMessage
        icon="alert-circle-outline"
        tone="danger"
        message={t(messageKey)}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
