import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { useStandInLog } from './stand-ins/standInLog';

const MAX_PHONE_WIDTH = 430;

// Two browser behaviours that neither phone has: an active switch gets a teal thumb, and a covered screen
// loses its layout, so that its list measures every row as 0 pt high and mounts them all.
const PHONE_BEHAVIOUR_CSS = `
  div:has(+ input[role=switch]) { background-color: #FFFFFF !important; }
  [aria-hidden=true][style*="display: none"] { display: flex !important; visibility: hidden; }
`;

/** Keeps the app phone-width in a desktop window, and shows what the last stand-in did. */
export function PreviewFrame({ children }: PropsWithChildren): ReactNode {
  const message = useStandInLog((state) => state.message);
  return (
    <View style={styles.page}>
      <style>{PHONE_BEHAVIOUR_CSS}</style>
      <View style={styles.phone}>
        {children}
        {message !== null && (
          <Text testID="stand-in-log" numberOfLines={4} style={styles.log}>
            {message}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', backgroundColor: '#64748B' },
  phone: { flex: 1, width: '100%', maxWidth: MAX_PHONE_WIDTH, overflow: 'hidden' },
  log: {
    position: 'absolute',
    width: '100%',
    padding: 6,
    fontFamily: 'monospace',
    fontSize: 11,
    color: '#FFFFFF',
    backgroundColor: 'rgba(0, 0, 0, 0.85)',
    pointerEvents: 'none',
  },
});
