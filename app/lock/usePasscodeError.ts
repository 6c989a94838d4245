import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';

interface PasscodeError {
  errorMessage: string | undefined;
  /** Also plays a haptic and announces `message` to screen readers. */
  showError(message: string): void;
  clearError(): void;
}

export function usePasscodeError(): PasscodeError {
  const { playHaptic } = useServices();
  const [errorMessage, setErrorMessage] = useState<string>();

  return {
    errorMessage,
    showError(message) {
      setErrorMessage(message);
      playHaptic('error');
      AccessibilityInfo.announceForAccessibility(message);
    },
    clearError: () => setErrorMessage(undefined),
  };
}
