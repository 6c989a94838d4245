import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectRow } from '@/components/ui/SelectRow';
import { LANGUAGES } from '@/constants/languages';
import { useSettings } from '@/contexts/SettingsContext';
import { useToast } from '@/hooks/useToast';

export function LanguageSettingRow(): ReactNode {
  const { t } = useTranslation();
  const { settings, updateSettings } = useSettings();
  const { showError } = useToast();

  return (
    <SelectRow
      icon="language-outline"
      label={t('settings.language')}
      options={[null, ...LANGUAGES].map((value) => ({
        value,
        label: t(`settings.languages.${value ?? 'system'}`),
      }))}
      value={settings.language}
      onChange={(language) => updateSettings({ language }).catch(() => showError(t('common.writeFailed')))}
    />
  );
}
