import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { RowGroup } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useCustomFieldsQuery } from '@/hooks/useCustomFieldQueries';

import { InactivitySettingRow } from './InactivitySettingRow';
import { LanguageSettingRow } from './LanguageSettingRow';
import { DataSettingsSection } from '../backup/DataSettingsSection';
import { LockSettingsSection } from '../lock/LockSettingsSection';
import type { ScreenProps } from '../navigation/types';
import { ClosingDaySettingRow } from '../progress/ClosingDaySettingRow';
import { TaskSettingsSection } from '../tasks/TaskSettingsSection';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  const customFieldCount = useCustomFieldsQuery().data?.length;

  return (
    <ScreenLayout title={t('settings.title')}>
      <ScrollContent gap={0}>
        <SectionHeader title={t('settings.sales')} />
        <RowGroup>
          <ClosingDaySettingRow />
          <InactivitySettingRow />
          <MenuRow
            icon="options-outline"
            label={t('settings.customFields')}
            value={customFieldCount?.toString()}
            onPress={() => navigation.navigate('CustomFields')}
          />
        </RowGroup>
        <TaskSettingsSection />
        <LockSettingsSection />
        <SectionHeader title={t('settings.general')} />
        <RowGroup>
          <LanguageSettingRow />
        </RowGroup>
        <DataSettingsSection />
      </ScrollContent>
    </ScreenLayout>
  );
}
