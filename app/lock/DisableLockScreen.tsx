import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { useLockStore } from '@/contexts/LockContext';
import { useToast } from '@/hooks/useToast';

import { AuthenticationPanel } from './AuthenticationPanel';
import type { ScreenProps } from '../navigation/types';

export function DisableLockScreen({ navigation }: ScreenProps<'DisableLock'>): ReactNode {
  const { t } = useTranslation();
  const { showSuccess, showError } = useToast();
  const disableLock = useLockStore((state) => state.disableLock);

  async function disableLockAndClose(): Promise<void> {
    try {
      await disableLock();
      showSuccess(t('lock.disabled'));
    } catch {
      showError(t('common.writeFailed'));
    }
    navigation.goBack();
  }

  return (
    <ScreenLayout title={t('lock.disable')}>
      <AuthenticationPanel title={t('lock.enterCurrentPasscode')} onAuthenticated={disableLockAndClose} />
    </ScreenLayout>
  );
}
