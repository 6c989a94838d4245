import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { MAX_BACKUP_MEGABYTES, MAX_DOCUMENT_COUNT } from '@/constants/limits';
import { BackupRefusedError } from '@/services/backup/BackupRefusedError';

interface FailureBannerProps {
  error: Error | null;
  /** Shown for any error other than a refusal. */
  fallbackMessage: string;
  /** The sentence that contains the cause of a refusal. */
  refusalKey?: 'backup.refused' | 'backup.notRestorable';
}

export function FailureBanner({
  error,
  fallbackMessage,
  refusalKey = 'backup.refused',
}: FailureBannerProps): ReactNode {
  const { t } = useTranslation();

  function formatRefusal({ reason, location }: BackupRefusedError): string {
    const limits = { maxMegabytes: MAX_BACKUP_MEGABYTES, maxDocumentCount: MAX_DOCUMENT_COUNT };
    return t(refusalKey, { cause: t(`backup.refusals.${reason}`, { ...location, ...limits }) });
  }

  if (error === null) return null;
  const message = error instanceof BackupRefusedError ? formatRefusal(error) : fallbackMessage;
  return <Banner tone="danger" icon="alert-circle-outline" message={message} />;
}
