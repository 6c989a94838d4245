import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { StateMessage } from '@/components/layout/StateMessage';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { ProgressStatus } from '@/components/ui/ProgressStatus';
import { useDatabase } from '@/contexts/DatabaseContext';
import { useServices } from '@/contexts/ServicesContext';
import { useProgressStore } from '@/hooks/useProgressStore';
import { readRowCounts } from '@/services/backup/createBackup';
import { pickBackup } from '@/services/backup/pickBackup';
import { openUndoCopy } from '@/services/backup/undoCopy';

import { FailureBanner } from './FailureBanner';
import { RestorePreview, type RestoreComparison } from './RestorePreview';
import { useBusyGuard } from './useBusyGuard';
import type { ScreenProps } from '../navigation/types';

export function RestoreScreen({ route }: ScreenProps<'Restore'>): ReactNode {
  const { source } = route.params;
  const { t } = useTranslation();
  const database = useDatabase();
  const services = useServices();
  const progress = useProgressStore();

  async function readComparison(): Promise<RestoreComparison | null> {
    progress.setState(0);
    const backup =
      source === 'file'
        ? await pickBackup(services, progress.setState)
        : await openUndoCopy(database, services, progress.setState);
    return backup && { backup, currentRowCounts: await database.runRead(readRowCounts) };
  }

  // The result retains the whole archive, so it must not stay in the cache.
  const {
    mutate: startReading,
    data: comparison,
    isPending,
    error,
  } = useMutation({ mutationFn: readComparison, gcTime: 0 });
  useBusyGuard(isPending);

  if (comparison) return <RestorePreview source={source} {...comparison} />;
  return (
    <ScreenLayout
      title={t(`backup.restoreTitles.${source}`)}
      footer={
        isPending ? (
          <ProgressStatus label={t('backup.checking')} progress={progress} />
        ) : (
          <Button isFlexible label={t(`backup.openActions.${source}`)} onPress={() => startReading()} />
        )
      }
    >
      <ScrollContent>
        <FailureBanner error={error} fallbackMessage={t('common.readFailed')} />
        <RowGroup>
          <StateMessage
            icon={source === 'file' ? 'download-outline' : 'arrow-undo-outline'}
            message={t(`backup.sourceHints.${source}`)}
          />
        </RowGroup>
      </ScrollContent>
    </ScreenLayout>
  );
}
