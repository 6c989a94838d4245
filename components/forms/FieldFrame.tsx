import { useContext, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/tokens';
import type { TranslationKey } from '@/i18n/types';

import { InvalidFieldsContext } from './FormScrollView';
import { AppText } from '../ui/AppText';

interface FieldFrameProps {
  label?: string;
  hint?: string;
  /** A validation error whose `message` is a translation key. */
  error?: { message?: string };
  children?: ReactNode;
}

/** Puts a label above a control and its error below it. The form scrolls to the first frame with an error. */
export function FieldFrame({ label, hint, error, children }: FieldFrameProps): ReactNode {
  const { t } = useTranslation();
  const invalidFields = useContext(InvalidFieldsContext);
  const frameRef = useRef<View>(null);
  const errorKey = error?.message as TranslationKey | undefined;

  useEffect(() => {
    const frame = frameRef.current;
    if (!errorKey || !frame) return;
    invalidFields?.add(frame);
    return () => {
      invalidFields?.delete(frame);
    };
  }, [errorKey, invalidFields]);

  return (
    <View ref={frameRef} collapsable={false} style={styles.frame}>
      {label !== undefined && (
        <AppText variant="label" color="textSecondary">
          {label}
        </AppText>
      )}
      {children}
      {errorKey !== undefined && (
        <AppText role="alert" aria-live="polite" variant="secondary" color="dangerText">
          {t(errorKey)}
        </AppText>
      )}
      {hint !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: SPACING.xs },
});
