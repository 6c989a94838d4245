import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { MenuRow } from '@/components/ui/MenuRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SPACING } from '@/constants/tokens';
import { useServices } from '@/contexts/ServicesContext';
import { useTaskCategoriesQuery } from '@/hooks/useTaskQueries';
import { useToast } from '@/hooks/useToast';

import { AutoArchiveSettingRow } from './AutoArchiveSettingRow';

export function TaskSettingsSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openExactAlarmSettings } = useServices();
  const { showError } = useToast();
  const categoryCount = useTaskCategoriesQuery().data?.length;

  return (
    <>
      <SectionHeader title={t('shell.tabs.tasks')} />
      <RowGroup>
        <MenuRow
          icon="pricetags-outline"
          label={t('tasks.categories.title')}
          value={categoryCount?.toString()}
          onPress={() => navigation.navigate('TaskCategories')}
        />
        <AutoArchiveSettingRow />
        {openExactAlarmSettings && (
          <MenuRow
            icon="alarm-outline"
            label={t('tasks.reminders.exactAlarms')}
            trailing={<Icon name="open-outline" size={16} color="textSecondary" />}
            onPress={() =>
              openExactAlarmSettings().catch(() => showError(t('tasks.reminders.settingsFailed')))
            }
          />
        )}
      </RowGroup>
      {openExactAlarmSettings && (
        <AppText variant="caption" color="textSecondary" style={styles.hint}>
          {t('tasks.reminders.exactAlarmsHint')}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: SPACING.sm },
});
