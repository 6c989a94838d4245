import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/sheets/Sheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useDatabase } from '@/contexts/DatabaseContext';
import { useServices } from '@/contexts/ServicesContext';
import { deleteAllData } from '@/services/backup/replaceData';

import { FailureBanner } from './FailureBanner';
import { useDataReplacement } from './useDataReplacement';

/** The second confirmation. Its switch prevents a double tap from passing both. */
export function FinalDeletionSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const database = useDatabase();
  const services = useServices();
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const { startReplacement, isPending, error } = useDataReplacement(
    (currentSettings) => deleteAllData(database, services, currentSettings),
    'backup.deletion.done',
  );

  function closeUnlessPending(): void {
    if (!isPending) onClose();
  }

  return (
    <Sheet
      title={t('backup.deletion.finalTitle')}
      onClose={closeUnlessPending}
      footer={
        <>
          <Button
            variant="danger"
            label={t('backup.deletion.confirm')}
            disabled={!isAcknowledged}
            isBusy={isPending}
            onPress={startReplacement}
          />
          <Button variant="surface" label={t('common.cancel')} disabled={isPending} onPress={onClose} />
        </>
      }
    >
      <AppText color="textSecondary">{t('backup.deletion.finalMessage')}</AppText>
      <RowGroup>
        <SwitchRow
          label={t('backup.deletion.acknowledgement')}
          value={isAcknowledged}
          onChange={setIsAcknowledged}
        />
      </RowGroup>
      <FailureBanner error={error} fallbackMessage={t('backup.deletion.failed')} />
    </Sheet>
  );
}
