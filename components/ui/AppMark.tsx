import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

/** The app icon, for the welcome card and the lock screen. */
export function AppMark(): ReactNode {
  return (
    <Image source={require('@/assets/splash-icon.png')} accessibilityLabel="Meguri" style={styles.mark} />
  );
}

const styles = StyleSheet.create({
  mark: { width: 72, height: 72, alignSelf: 'center' },
});
