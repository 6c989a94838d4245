import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { SectionFooter, SectionHeader } from '@/components/ui/SectionHeader';
import { useBackupAge } from '@/hooks/useBackupQueries';

import { DeleteAllDataButton } from './DeleteAllDataButton';
import { formatBackupAge } from './formatBackupAge';

export function DataSettingsSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backupAge = useBackupAge();
  return (
    <>
      <SectionHeader title={t('settings.data')} />
      <RowGroup>
        <MenuRow
          icon="shield-checkmark-outline"
          label={t('backup.title')}
          value={formatBackupAge(backupAge, t)}
          onPress={() => navigation.navigate('Backup')}
        />
        <MenuRow
          icon="swap-horizontal-outline"
          label={t('transfer.title')}
          onPress={() => navigation.navigate('Transfer')}
        />
      </RowGroup>
      <SectionFooter text={t('backup.deviceOnlyHint')} />
      <DeleteAllDataButton />
    </>
  );
}
