import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/tokens';

import { useInputBoxStyle } from './useInputBoxStyle';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface PickerBoxProps {
  /** The start of the accessible name. */
  label: string;
  valueText: string | null;
  placeholder: string;
  icon: IconName;
  hasError?: boolean;
  onPress(): void;
  /** Shows a clear button while there is a value. */
  onClear?(): void;
}

/** A button that looks like an input and opens a picker. */
export function PickerBox({
  label,
  valueText,
  placeholder,
  icon,
  hasError,
  onPress,
  onClear,
}: PickerBoxProps): ReactNode {
  const { t } = useTranslation();
  const boxStyle = useInputBoxStyle({ hasError });
  return (
    <View style={[boxStyle, styles.row]}>
      <Touchable
        aria-label={`${label}, ${valueText ?? placeholder}`}
        onPress={onPress}
        style={[styles.row, styles.button]}
      >
        <AppText color={valueText === null ? 'textSecondary' : 'text'} numberOfLines={2} style={styles.text}>
          {valueText ?? placeholder}
        </AppText>
        <Icon name={icon} />
      </Touchable>
      {onClear && valueText !== null && (
        <Touchable
          aria-label={t('common.clearField', { label })}
          onPress={onClear}
          style={styles.clearButton}
        >
          <Icon name="close-circle" size={18} color="textSecondary" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  button: { flex: 1, gap: SPACING.xs, paddingVertical: SPACING.sm },
  text: { flex: 1 },
  clearButton: { alignItems: 'center', justifyContent: 'center', marginRight: -SPACING.md },
});
