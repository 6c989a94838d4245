import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/sheets/OptionSheet';
import { MenuRow } from '@/components/ui/MenuRow';
import { LANGUAGES, type Language } from '@/constants/languages';
import { useSettings } from '@/contexts/SettingsContext';
import { useToast } from '@/hooks/useToast';

export function LanguageSettingRow(): ReactNode {
  const { t } = useTranslation();
  const { settings, updateSettings } = useSettings();
  const { showError } = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function getLanguageLabel(language: Language | null): string {
    return t(`settings.languages.${language ?? 'system'}`);
  }

  return (
    <>
      <MenuRow
        icon="language-outline"
        label={t('settings.language')}
        value={getLanguageLabel(settings.language)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('settings.language')}
          options={[null, ...LANGUAGES].map((value) => ({ value, label: getLanguageLabel(value) }))}
          selectedValue={settings.language}
          onSelect={(language) =>
            updateSettings({ language }).catch(() => showError(t('common.writeFailed')))
          }
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
