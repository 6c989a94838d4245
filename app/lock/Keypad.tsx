import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { CARD_SHADOW, RADIUS, SPACING } from '@/constants/tokens';
import type { BiometricPrompt } from '@/hooks/useBiometricPrompt';
import { useThemeColors } from '@/hooks/useThemeColors';

const DIGIT_ROWS = ['123', '456', '789'];
const BIOMETRIC_ICONS = { face: 'scan-outline', fingerprint: 'finger-print-outline' } as const;
const COMPACT_WINDOW_HEIGHT = 700;

interface KeypadProps {
  /** Does not apply to the biometric key. */
  isDisabled?: boolean;
  biometricPrompt?: BiometricPrompt | null;
  onDigit(digit: string): void;
  onBackspace(): void;
}

export function Keypad({ isDisabled, biometricPrompt, onDigit, onBackspace }: KeypadProps): ReactNode {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const keyStyle = [styles.key, isCompact && styles.compactKey];

  function renderDigitKey(digit: string): ReactNode {
    return (
      <Touchable
        isRepeatable
        key={digit}
        aria-label={digit}
        disabled={isDisabled}
        onPress={() => onDigit(digit)}
        style={[keyStyle, styles.digitKey, { backgroundColor: colors.surface }]}
      >
        <AppText maxFontSizeMultiplier={1.4} style={styles.digit}>
          {digit}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={styles.keypad}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} style={styles.row}>
          {[...digits].map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        {biometricPrompt && (
          <Touchable
            aria-label={t(`lock.biometrics.${biometricPrompt.kind}`)}
            onPress={biometricPrompt.showPrompt}
            style={keyStyle}
          >
            <Icon name={BIOMETRIC_ICONS[biometricPrompt.kind]} size={32} />
          </Touchable>
        )}
        {renderDigitKey('0')}
        <Touchable
          isRepeatable
          aria-label={t('lock.deleteDigit')}
          disabled={isDisabled}
          onPress={onBackspace}
          style={keyStyle}
        >
          <Icon name="backspace-outline" size={28} color="textSecondary" />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { gap: SPACING.lg },
  row: { flexDirection: 'row', justifyContent: 'flex-end', gap: SPACING.xl },
  key: { width: 76, height: 76, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
  compactKey: { width: 64, height: 64 },
  digitKey: { boxShadow: CARD_SHADOW },
  digit: { fontSize: 28, lineHeight: 36, fontWeight: '500' },
});
