import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { SPACING } from '@/constants/tokens';
import type { LabeledAction, ToastType } from '@/hooks/useToast';

import { Banner } from './Banner';
import type { IconName } from './Icon';

// Clears the tab bar and pinned footers.
const BOTTOM_OFFSET = 84;

type ToastParams = ToastConfigParams<{ actions?: LabeledAction[] }>;

function renderToast(icon: IconName, { isVisible, text1 = '', props, hide }: ToastParams): ReactNode {
  // The library keeps a hidden toast mounted, where a screen reader could still activate its buttons.
  if (!isVisible) return null;
  const actions = props.actions?.map((action): LabeledAction => ({
    label: action.label,
    onPress() {
      hide();
      action.onPress();
    },
  }));
  return (
    <View style={styles.toast}>
      <Banner tone="inverse" icon={icon} message={text1} actions={actions} />
    </View>
  );
}

const TOAST_RENDERERS: Record<ToastType, (params: ToastParams) => ReactNode> = {
  success: (params) => renderToast('checkmark-circle', params),
  error: (params) => renderToast('alert-circle', params),
  info: (params) => renderToast('information-circle', params),
};

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  // The library avoids the keyboard only on iOS.
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  return (
    <Toast
      config={TOAST_RENDERERS}
      position="bottom"
      bottomOffset={Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET}
      avoidKeyboard={false}
    />
  );
}

const styles = StyleSheet.create({
  toast: { width: '100%', paddingHorizontal: SPACING.gutter },
});
