import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { RADIUS, SPACING } from '@/constants/tokens';
import { MAX_PASSCODE_LENGTH } from '@/domain/lock';
import type { BiometricPrompt } from '@/hooks/useBiometricPrompt';
import { useThemeColors } from '@/hooks/useThemeColors';

import { Keypad } from './Keypad';

interface PasscodePanelProps {
  header?: ReactNode;
  title: string;
  hint?: string;
  /** Replaces `hint`. */
  errorMessage?: string;
  passcode: string;
  dotCount: number;
  isDisabled?: boolean;
  /** Ignores key presses without dimming the keypad. */
  isSubmitting?: boolean;
  biometricPrompt?: BiometricPrompt | null;
  onChange(passcode: string): void;
  footer?: ReactNode;
}

function PasscodeDots({ filledCount, dotCount }: { filledCount: number; dotCount: number }): ReactNode {
  const { t } = useTranslation();
  const { primaryText } = useThemeColors();
  return (
    <View
      accessible
      role="img"
      aria-label={t('lock.enteredDigits', { count: filledCount })}
      style={styles.dots}
    >
      {Array.from({ length: dotCount }, (_, dotIndex) => (
        <View
          key={dotIndex}
          style={[
            styles.dot,
            { borderColor: primaryText },
            dotIndex < filledCount && { backgroundColor: primaryText },
          ]}
        />
      ))}
    </View>
  );
}

export function PasscodePanel({
  header,
  title,
  hint,
  errorMessage,
  passcode,
  dotCount,
  isDisabled,
  isSubmitting,
  biometricPrompt,
  onChange,
  footer,
}: PasscodePanelProps): ReactNode {
  const insets = useSafeAreaInsets();

  function changePasscode(enteredPasscode: string): void {
    if (!isSubmitting && enteredPasscode.length <= MAX_PASSCODE_LENGTH) onChange(enteredPasscode);
  }

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.md }]}
    >
      {header}
      <AppText role="heading" variant="statistic" isCentered>
        {title}
      </AppText>
      <PasscodeDots filledCount={passcode.length} dotCount={dotCount} />
      <AppText
        variant="secondary"
        color={errorMessage ? 'dangerText' : 'textSecondary'}
        isCentered
        isNumeric
        style={styles.message}
      >
        {errorMessage ?? hint}
      </AppText>
      <View style={styles.controls}>
        <Keypad
          isDisabled={isDisabled}
          biometricPrompt={biometricPrompt}
          onDigit={(digit) => changePasscode(passcode + digit)}
          onBackspace={() => changePasscode(passcode.slice(0, -1))}
        />
        {footer}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.md,
  },
  dots: { flexDirection: 'row', gap: SPACING.lg },
  dot: { width: 14, height: 14, borderWidth: 2, borderRadius: RADIUS.round },
  // Reserves three lines, so that a message does not move the keypad.
  message: { minHeight: 54, maxWidth: 320 },
  controls: { gap: SPACING.lg },
});
