import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/constants/tokens';

import { ImeSafeInput } from './ImeSafeInput';
import { useInputBoxStyle } from './useInputBoxStyle';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface SearchFieldProps {
  /** Also the accessible name. */
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const boxStyle = useInputBoxStyle({});
  return (
    <View style={[boxStyle, styles.box]}>
      <Icon name="search-outline" size={18} color="textSecondary" />
      <ImeSafeInput
        role="searchbox"
        aria-label={props.placeholder}
        returnKeyType="search"
        autoCapitalize="none"
        style={styles.input}
        {...props}
      />
      {props.value !== '' && (
        <Touchable
          aria-label={t('common.clearSearch')}
          onPress={() => props.onChangeText('')}
          style={styles.clearButton}
        >
          <Icon name="close-circle" size={18} color="textSecondary" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  input: { flex: 1, minHeight: MIN_TOUCH_SIZE },
  clearButton: { alignItems: 'center', justifyContent: 'center', marginRight: -SPACING.md },
});
