import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { RowGroup } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { SectionFooter, SectionHeader } from '@/components/ui/SectionHeader';
import { useRestoreStateQuery } from '@/hooks/useBackupQueries';
import { useDateFormatter } from '@/hooks/useLocale';

import { BackupCard } from './BackupCard';
import type { ScreenProps } from '../navigation/types';

export function BackupScreen({ navigation }: ScreenProps<'Backup'>): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const undoSummary = useRestoreStateQuery().data?.undoSummary;

  return (
    <ScreenLayout title={t('backup.title')}>
      <ScrollContent gap={0}>
        <BackupCard />
        <SectionFooter text={t('backup.storageHint')} />
        <SectionHeader title={t('backup.restoreSection')} />
        <RowGroup>
          <MenuRow
            icon="download-outline"
            label={t('backup.restoreTitles.file')}
            onPress={() => navigation.navigate('Restore', { source: 'file' })}
          />
          {undoSummary && (
            <MenuRow
              icon="arrow-undo-outline"
              label={t('backup.restoreTitles.undoCopy')}
              value={formatDate(undoSummary.createdAt)}
              onPress={() => navigation.navigate('Restore', { source: 'undoCopy' })}
            />
          )}
        </RowGroup>
        <SectionFooter text={t('backup.newPhoneHint')} />
      </ScrollContent>
    </ScreenLayout>
  );
}
