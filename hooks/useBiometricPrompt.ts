import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';
import type { BiometricKind } from '@/services/lock/LockServices';

export interface BiometricPrompt {
  kind: BiometricKind;
  showPrompt(): void;
}

/** Shows the biometric prompt once on mount. Returns null when biometrics are unavailable. */
export function useBiometricPrompt(onRecognized: () => void): BiometricPrompt | null {
  const { t } = useTranslation();
  const { biometrics } = useServices();
  const [kind, setKind] = useState<BiometricKind | null>(null);

  async function showPrompt(): Promise<void> {
    const labels = { promptMessage: t('lock.biometricPrompt'), cancelLabel: t('lock.usePasscode') };
    if (await biometrics.authenticateUser(labels)) onRecognized();
  }
  const showInitialPrompt = useEffectEvent(showPrompt);

  useEffect(() => {
    biometrics.getEnrolledKind().then(setKind);
  }, [biometrics]);

  useEffect(() => {
    if (kind !== null) showInitialPrompt();
  }, [kind]);

  return kind && { kind, showPrompt };
}
