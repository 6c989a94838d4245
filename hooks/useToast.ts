import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { useServices } from '@/contexts/ServicesContext';

const TOAST_DURATION_MS = 3000;
const LONG_TOAST_DURATION_MS = 7000;

export type ToastType = 'success' | 'error' | 'info';

export interface LabeledAction {
  label: string;
  onPress(): void;
}

interface ToastControls {
  /** Confirms a write, with a haptic. `actions` are optional buttons, such as Undo. */
  showSuccess(message: string, actions?: LabeledAction[]): void;
  showError(message: string, actions?: LabeledAction[]): void;
  showInfo(message: string): void;
}

export function useToast(): ToastControls {
  const { playHaptic } = useServices();

  return useMemo(() => {
    function showToast(type: ToastType, message: string, actions: LabeledAction[] = []): void {
      const visibilityTime =
        type === 'error' || actions.length > 0 ? LONG_TOAST_DURATION_MS : TOAST_DURATION_MS;
      Toast.show({ type, text1: message, props: { actions }, visibilityTime });
      AccessibilityInfo.announceForAccessibility(message);
      if (type !== 'info') playHaptic(type);
    }

    return {
      showSuccess: (message, actions) => showToast('success', message, actions),
      showError: (message, actions) => showToast('error', message, actions),
      showInfo: (message) => showToast('info', message),
    };
  }, [playHaptic]);
}
