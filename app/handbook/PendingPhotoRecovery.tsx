import { useEffect, type ReactNode } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { logCleanupError } from '@/services/files/documentFiles';

import { usePickDocument } from './usePickDocument';

/**
 * Android may destroy the app's activity while the camera is open. At launch, this opens the form for such a
 * photo. The photo is a temporary file, so the temporary files are cleared only when there is none.
 */
export function PendingPhotoRecovery(): ReactNode {
  const { fileStore } = useServices();
  const { mutate: pickDocument } = usePickDocument();

  useEffect(() => {
    pickDocument('recoverPendingPhoto', {
      onSettled(photo) {
        if (!photo) fileStore.clearTemporaryFiles().catch(logCleanupError);
      },
    });
  }, [pickDocument, fileStore]);

  return null;
}
