import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useLockStore } from '@/contexts/LockContext';

export function LockSettingsSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEnabled = useLockStore((state) => state.record !== null);

  return (
    <>
      <SectionHeader title={t('lock.title')} />
      <RowGroup>
        <SwitchRow
          icon="lock-closed-outline"
          label={t('lock.enable')}
          value={isEnabled}
          onChange={(shouldEnable) => navigation.navigate(shouldEnable ? 'PasscodeSetup' : 'DisableLock')}
        />
        {isEnabled && (
          <MenuRow
            icon="keypad-outline"
            label={t('lock.changePasscode')}
            onPress={() => navigation.navigate('PasscodeSetup')}
          />
        )}
      </RowGroup>
    </>
  );
}
