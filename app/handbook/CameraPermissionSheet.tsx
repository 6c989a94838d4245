import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/sheets/Sheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useServices } from '@/contexts/ServicesContext';

export function CameraPermissionSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { openAppSettings } = useServices();

  function closeAndOpenSettings(): void {
    onClose();
    openAppSettings();
  }

  return (
    <Sheet
      title={t('handbook.cameraDeniedTitle')}
      onClose={onClose}
      footer={<Button label={t('common.openSettings')} onPress={closeAndOpenSettings} />}
    >
      <AppText color="textSecondary">{t('handbook.cameraDeniedMessage')}</AppText>
    </Sheet>
  );
}
