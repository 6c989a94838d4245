import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '@/components/ui/MenuRow';
import { useSettings } from '@/contexts/SettingsContext';

import { useClosingDayFormatter } from './ClosingDayField';
import { ClosingDaySheet } from './SalesSettingSheets';

export function ClosingDaySettingRow(): ReactNode {
  const { t } = useTranslation();
  const { closingDay } = useSettings().settings;
  const formatClosingDay = useClosingDayFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <MenuRow
        icon="calendar-outline"
        label={t('progress.closingDay.title')}
        value={formatClosingDay(closingDay)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <ClosingDaySheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
