import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatabase } from '@/contexts/DatabaseContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSettings } from '@/contexts/SettingsContext';
import type { ExportDestination } from '@/hooks/useCsvExport';
import { useToast } from '@/hooks/useToast';
import { BACKUP_MIME_TYPE, createBackup } from '@/services/backup/createBackup';
import type { ProgressListener } from '@/utils/processInChunks';

import { useBusyGuard } from './useBusyGuard';

interface BackupExport {
  startBackup(destination: ExportDestination): void;
  isPending: boolean;
  error: Error | null;
  /** The share sheet does not report a cancellation, so only the user can say that the backup was kept. */
  isConfirmingShare: boolean;
  confirmShare(): void;
  dismissShare(): void;
}

export function useBackupExport(onProgress: ProgressListener): BackupExport {
  const { t } = useTranslation();
  const database = useDatabase();
  const services = useServices();
  const { settings, updateSettings } = useSettings();
  const { showError, showSuccess } = useToast();
  const [sharedBackupDate, setSharedBackupDate] = useState<Date | null>(null);

  function recordBackup(backupDate: Date): Promise<void> {
    return updateSettings({ lastBackupAt: backupDate.toISOString() }).then(
      () => showSuccess(t('backup.saved')),
      () => showError(t('backup.dateNotRecorded')),
    );
  }

  async function exportBackup(destination: ExportDestination): Promise<void> {
    const now = new Date();
    onProgress(0);
    const temporaryUri = await createBackup(database, services, {
      currentSettings: settings,
      now,
      onProgress,
    });
    if (destination === 'share') {
      await services.shareTemporaryFile(temporaryUri, BACKUP_MIME_TYPE);
      setSharedBackupDate(now);
    } else if (await services.saveToPickedDirectory(temporaryUri, BACKUP_MIME_TYPE)) {
      await recordBackup(now);
    }
  }

  // The scope serializes a double tap, whose two runs would write to the same temporary file.
  const {
    mutate: startBackup,
    isPending,
    error,
  } = useMutation({ mutationFn: exportBackup, scope: { id: 'backup' } });
  useBusyGuard(isPending);

  return {
    startBackup,
    isPending,
    error,
    isConfirmingShare: sharedBackupDate !== null,
    confirmShare() {
      setSharedBackupDate(null);
      if (sharedBackupDate) recordBackup(sharedBackupDate);
    },
    dismissShare: () => setSharedBackupDate(null),
  };
}
