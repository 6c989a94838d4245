import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { PropertyRow } from '@/components/ui/PropertyRow';
import { useBackupAge } from '@/hooks/useBackupQueries';

import { FinalDeletionSheet } from './FinalDeletionSheet';
import { formatBackupAge } from './formatBackupAge';

export function DeleteAllDataButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backupAge = useBackupAge();
  const [openSheet, setOpenSheet] = useState<'first' | 'final' | null>(null);

  function closeSheet(): void {
    setOpenSheet(null);
  }

  function openBackupScreen(): void {
    closeSheet();
    navigation.navigate('Backup');
  }

  return (
    <>
      <Button
        variant="dangerSurface"
        label={t('backup.deletion.action')}
        onPress={() => setOpenSheet('first')}
      />
      {openSheet === 'first' && (
        <ConfirmSheet
          title={t('backup.deletion.title')}
          message={t('backup.deletion.message')}
          confirmLabel={t('backup.deletion.continue')}
          alternativeAction={{ label: t('backup.deletion.backUpFirst'), onPress: openBackupScreen }}
          onConfirm={() => setOpenSheet('final')}
          onClose={closeSheet}
        >
          <RowGroup>
            <PropertyRow label={t('backup.lastBackup')} value={formatBackupAge(backupAge, t)} />
          </RowGroup>
        </ConfirmSheet>
      )}
      {openSheet === 'final' && <FinalDeletionSheet onClose={closeSheet} />}
    </>
  );
}
