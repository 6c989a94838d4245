import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { useLockStore } from '@/contexts/LockContext';
import { useToast } from '@/hooks/useToast';

import { AuthenticationPanel } from './AuthenticationPanel';
import { NewPasscodePanel } from './NewPasscodePanel';
import type { ScreenProps } from '../navigation/types';

/** Enables the lock or, after authentication, changes its passcode. */
export function PasscodeSetupScreen({ navigation }: ScreenProps<'PasscodeSetup'>): ReactNode {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const isLockEnabled = useLockStore((state) => state.record !== null);
  const [isChange] = useState(isLockEnabled);
  const [isAuthenticated, setIsAuthenticated] = useState(false);

  function closeScreen(): void {
    showSuccess(isChange ? t('lock.passcodeChanged') : t('lock.enabled'));
    navigation.goBack();
  }

  return (
    <ScreenLayout title={isChange ? t('lock.changePasscode') : t('lock.setPasscode')}>
      {isChange && !isAuthenticated ? (
        <AuthenticationPanel
          title={t('lock.enterCurrentPasscode')}
          onAuthenticated={() => setIsAuthenticated(true)}
        />
      ) : (
        <NewPasscodePanel onSaved={closeScreen} />
      )}
    </ScreenLayout>
  );
}
