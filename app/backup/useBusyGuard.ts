import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/hooks/useToast';

/** Keeps the screen open while `isBusy`. The operation holds the database, so no other screen could load. */
export function useBusyGuard(isBusy: boolean): void {
  const { t } = useTranslation();
  const { showInfo } = useToast();
  usePreventRemove(isBusy, () => showInfo(t('backup.busy')));
}
