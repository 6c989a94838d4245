import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DayCountSheet } from '@/components/sheets/DayCountSheet';
import { MenuRow } from '@/components/ui/MenuRow';
import { TextButton } from '@/components/ui/TextButton';
import { useSettings } from '@/contexts/SettingsContext';
import { useToast } from '@/hooks/useToast';

const SUGGESTED_DAY_COUNT = 7;

export function AutoArchiveSettingRow(): ReactNode {
  const { t } = useTranslation();
  const { settings, updateSettings } = useSettings();
  const { showError } = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const dayCount = settings.autoArchiveDays;

  async function disableAutoArchive(): Promise<void> {
    try {
      await updateSettings({ autoArchiveDays: null });
      setIsSheetOpen(false);
    } catch {
      showError(t('common.writeFailed'));
    }
  }

  return (
    <>
      <MenuRow
        icon="archive-outline"
        label={t('tasks.autoArchive.title')}
        value={dayCount === null ? t('tasks.autoArchive.off') : t('common.dayCount', { count: dayCount })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DayCountSheet
          title={t('tasks.autoArchive.title')}
          label={t('tasks.autoArchive.label')}
          hint={t('tasks.autoArchive.hint')}
          initialDayCount={dayCount ?? SUGGESTED_DAY_COUNT}
          onSubmit={(autoArchiveDays) => updateSettings({ autoArchiveDays })}
          onClose={() => setIsSheetOpen(false)}
        >
          {dayCount !== null && (
            <TextButton label={t('tasks.autoArchive.turnOff')} onPress={disableAutoArchive} />
          )}
        </DayCountSheet>
      )}
    </>
  );
}
