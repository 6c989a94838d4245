import type { ReactNode } from 'react';
import { Platform, StyleSheet, TextInput } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { MAX_FONT_SCALE } from '@/constants/tokens';
import { useThemeColors } from '@/hooks/useThemeColors';

/** Long text in which the user can select a range. */
export function SelectableBody({ text }: { text: string }): ReactNode {
  const colors = useThemeColors();

  // On iOS a selectable Text can only be copied whole; a read-only input has selection handles.
  if (Platform.OS === 'ios') {
    return (
      <TextInput
        value={text}
        readOnly
        multiline
        scrollEnabled={false}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.body, { color: colors.text }]}
      />
    );
  }
  return (
    <AppText selectable style={styles.body}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  body: { paddingTop: 0, fontSize: 16, lineHeight: 26 },
});
