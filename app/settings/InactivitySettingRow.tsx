import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DayCountSheet } from '@/components/sheets/DayCountSheet';
import { MenuRow } from '@/components/ui/MenuRow';
import { useSettings } from '@/contexts/SettingsContext';

export function InactivitySettingRow(): ReactNode {
  const { t } = useTranslation();
  const { settings, updateSettings } = useSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <MenuRow
        icon="hourglass-outline"
        label={t('settings.inactivityDays')}
        value={t('common.dayCount', { count: settings.inactivityDays })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DayCountSheet
          title={t('settings.inactivityDays')}
          label={t('settings.inactivityDaysLabel')}
          hint={t('settings.inactivityDaysHint')}
          initialDayCount={settings.inactivityDays}
          onSubmit={(inactivityDays) => updateSettings({ inactivityDays })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
