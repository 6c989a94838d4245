import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLockStore } from '@/contexts/LockContext';
import { MIN_PASSCODE_LENGTH } from '@/domain/lock';
import { useBiometricPrompt } from '@/hooks/useBiometricPrompt';
import { useRemainingSeconds } from '@/hooks/useRemainingSeconds';

import { PasscodePanel } from './PasscodePanel';
import { usePasscodeError } from './usePasscodeError';

interface AuthenticationPanelProps {
  header?: ReactNode;
  title: string;
  onAuthenticated?(): void;
}

/** Authenticates by biometrics or the stored passcode. Every use shares one failure count and lockout. */
export function AuthenticationPanel({ header, title, onAuthenticated }: AuthenticationPanelProps): ReactNode {
  const { t } = useTranslation();
  const { record, submitPasscode, completeAuthentication } = useLockStore((state) => state);
  const passcodeLength = record?.passcodeLength ?? MIN_PASSCODE_LENGTH;
  const lockoutSeconds = useRemainingSeconds(record?.lockoutEndTime ?? 0);
  const [passcode, setPasscode] = useState('');
  const { errorMessage, showError, clearError } = usePasscodeError();
  const biometricPrompt = useBiometricPrompt(() => completeAuthentication().then(onAuthenticated));

  async function changePasscode(enteredPasscode: string): Promise<void> {
    setPasscode(enteredPasscode);
    clearError();
    if (enteredPasscode.length < passcodeLength) return;

    if (await submitPasscode(enteredPasscode)) {
      onAuthenticated?.();
    } else {
      setPasscode('');
      showError(t('lock.wrongPasscode'));
    }
  }

  return (
    <PasscodePanel
      header={header}
      title={title}
      errorMessage={lockoutSeconds > 0 ? t('lock.lockout', { count: lockoutSeconds }) : errorMessage}
      passcode={passcode}
      dotCount={passcodeLength}
      isDisabled={lockoutSeconds > 0}
      isSubmitting={passcode.length >= passcodeLength}
      biometricPrompt={biometricPrompt}
      onChange={changePasscode}
    />
  );
}
