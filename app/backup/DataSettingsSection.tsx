import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { SectionHeader } from '@/components/ui/SectionHeader';

export function DataSettingsSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title={t('settings.data')} />
      <RowGroup>
        <MenuRow
          icon="swap-horizontal-outline"
          label={t('transfer.title')}
          onPress={() => navigation.navigate('Transfer')}
        />
      </RowGroup>
    </>
  );
}
