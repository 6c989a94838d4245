import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { RowGroup } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { MenuRow } from '@/components/ui/MenuRow';
import { SectionFooter, SectionHeader } from '@/components/ui/SectionHeader';
import { EXPORT_KINDS, type ExportKind } from '@/services/export/csvExports';
import { IMPORT_KINDS, type ImportKind } from '@/services/import/ImportPlan';

import { ExportSheet } from './ExportSheet';
import type { ScreenProps } from '../navigation/types';

const KIND_ICONS: Record<ImportKind | ExportKind, IconName> = {
  customers: 'people-outline',
  products: 'cube-outline',
  orderLines: 'receipt-outline',
  activities: 'time-outline',
};

export function TransferScreen({ navigation }: ScreenProps<'Transfer'>): ReactNode {
  const { t } = useTranslation();
  const [exportKind, setExportKind] = useState<ExportKind | null>(null);

  return (
    <ScreenLayout title={t('transfer.title')}>
      <ScrollContent gap={0}>
        <SectionHeader title={t('transfer.importSection')} />
        <RowGroup>
          {IMPORT_KINDS.map((kind) => (
            <MenuRow
              key={kind}
              icon={KIND_ICONS[kind]}
              label={t(`transfer.importTitles.${kind}`)}
              onPress={() => navigation.navigate('Import', { kind })}
            />
          ))}
        </RowGroup>
        <SectionHeader title={t('transfer.exportSection')} />
        <RowGroup>
          {EXPORT_KINDS.map((kind) => (
            <MenuRow
              key={kind}
              icon={KIND_ICONS[kind]}
              label={t(`transfer.exports.${kind}`)}
              onPress={() => setExportKind(kind)}
            />
          ))}
        </RowGroup>
        <SectionFooter text={t('transfer.exportHint')} />
      </ScrollContent>
      {exportKind && <ExportSheet kind={exportKind} onClose={() => setExportKind(null)} />}
    </ScreenLayout>
  );
}
