import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { QueryState } from '@/hooks/useDatabaseQuery';
import { useThemeColors } from '@/hooks/useThemeColors';

import { StateMessage } from './StateMessage';

// Most queries finish within a frame; showing the spinner at once would make it flash.
const SPINNER_DELAY_MS = 250;

function DelayedSpinner(): ReactNode {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  if (!isVisible) return null;
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colors.primary}
      style={styles.spinner}
    />
  );
}

/** The error state of `query` if it failed, and otherwise its loading state. */
export function QueryFallback({ query }: { query: QueryState<unknown> }): ReactNode {
  const { t } = useTranslation();
  if (!query.isError) return <DelayedSpinner />;
  return (
    <StateMessage
      icon="alert-circle-outline"
      tone="danger"
      message={t('common.readFailed')}
      action={{ label: t('common.retry'), onPress: query.refetch }}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { paddingVertical: 48 },
});
