import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useLockStore } from '@/contexts/LockContext';
import { MIN_PASSCODE_LENGTH } from '@/domain/lock';

import { PasscodePanel } from './PasscodePanel';
import { usePasscodeError } from './usePasscodeError';

/** Asks for a new passcode twice and stores it. */
export function NewPasscodePanel({ onSaved }: { onSaved(): void }): ReactNode {
  const { t } = useTranslation();
  const [passcode, setPasscode] = useState('');
  const [firstPasscode, setFirstPasscode] = useState<string | null>(null);
  const { errorMessage, showError, clearError } = usePasscodeError();
  const saveMutation = useMutation({
    mutationFn: useLockStore((state) => state.savePasscode),
    onError: () => showError(t('common.writeFailed')),
    gcTime: 0,
  });
  const isConfirming = firstPasscode !== null;

  function changePasscode(enteredPasscode: string): void {
    setPasscode(enteredPasscode);
    clearError();
  }

  function startConfirmation(): void {
    setFirstPasscode(passcode);
    setPasscode('');
  }

  function confirmPasscode(): void {
    if (passcode === firstPasscode) {
      saveMutation.mutate(passcode, { onSuccess: onSaved });
    } else {
      setFirstPasscode(null);
      setPasscode('');
      showError(t('lock.mismatch'));
    }
  }

  return (
    <PasscodePanel
      title={isConfirming ? t('lock.confirmPasscode') : t('lock.enterNewPasscode')}
      hint={t('lock.recoveryWarning')}
      errorMessage={errorMessage}
      passcode={passcode}
      dotCount={Math.max(passcode.length, firstPasscode?.length ?? MIN_PASSCODE_LENGTH)}
      onChange={changePasscode}
      footer={
        <Button
          label={isConfirming ? t('common.save') : t('lock.next')}
          disabled={passcode.length < MIN_PASSCODE_LENGTH}
          isBusy={saveMutation.isPending}
          onPress={isConfirming ? confirmPasscode : startConfirmation}
        />
      }
    />
  );
}
