import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { StateMessage } from '@/components/layout/StateMessage';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import type { ImportKind, ImportPlan, ImportRequest } from '@/services/import/ImportPlan';
import { getDataRows } from '@/services/import/importTable';
import { formatNumber } from '@/utils/numberFormat';

import { ImportRowList } from './ImportRowList';

export interface CompletedImport {
  plan: ImportPlan;
  request: ImportRequest;
}

export function ImportResult({ kind, plan, request }: CompletedImport & { kind: ImportKind }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rowCounts = [
    ['added', plan.newRecords.length],
    [request.updatesExisting ? 'updated' : 'skipped', plan.existingRecords.length],
    ['merged', plan.mergedRowCount],
    ['rejected', plan.errors.length],
    ['total', getDataRows(request.table).length],
  ] as const;

  return (
    <ScreenLayout
      title={t(`transfer.importTitles.${kind}`)}
      footer={<Button label={t('common.done')} isFlexible onPress={() => navigation.goBack()} />}
    >
      <ImportRowList
        query={{ data: plan, isError: false, refetch: () => undefined }}
        table={request.table}
        header={
          <>
            <StateMessage icon="checkmark" tone="success" message={t('transfer.result.title')} />
            <RowGroup>
              {rowCounts.map(([key, rowCount]) => (
                <ListRow
                  key={key}
                  title={
                    <AppText variant={key === 'total' ? 'section' : 'body'}>
                      {t(`transfer.result.${key}`)}
                    </AppText>
                  }
                  trailing={
                    <AppText variant="rowTitle" isNumeric>
                      {formatNumber(rowCount)}
                    </AppText>
                  }
                  aria-label={`${t(`transfer.result.${key}`)}, ${rowCount}`}
                  accessible
                />
              ))}
            </RowGroup>
          </>
        }
      />
    </ScreenLayout>
  );
}
