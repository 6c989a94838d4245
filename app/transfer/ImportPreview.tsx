import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { Button } from '@/components/ui/Button';
import { ProgressStatus } from '@/components/ui/ProgressStatus';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useImportPlanQuery } from '@/hooks/useImportPlanQuery';
import { useProgressStore } from '@/hooks/useProgressStore';
import { createDefaultRequest } from '@/services/import/importers';
import { listValuesToWrite, type ImportPlan } from '@/services/import/ImportPlan';

import { ImportColumnsSection } from './ImportColumnsSection';
import { ImportOptionsSection } from './ImportOptionsSection';
import type { CompletedImport } from './ImportResult';
import { ImportRowList } from './ImportRowList';
import type { NamedImportSource } from './ImportSourceChooser';
import { ImportSummary } from './ImportSummary';

interface ImportPreviewProps {
  source: NamedImportSource;
  onImported(completedImport: CompletedImport): void;
}

export function ImportPreview({ source, onImported }: ImportPreviewProps): ReactNode {
  const { t } = useTranslation();
  const [request, setRequest] = useState(() => createDefaultRequest(source));
  const progress = useProgressStore();
  const query = useImportPlanQuery(source.kind, request, progress.setState);
  const importMutation = useDatabaseMutation(
    (executor, plan: ImportPlan, context) => plan.write(executor, progress.setState, context),
    (_result, plan) => onImported({ plan, request }),
  );

  function renderFooter(): ReactNode {
    const plan = query.data;
    if (importMutation.isPending) {
      return <ProgressStatus label={t('transfer.importing')} progress={progress} />;
    }
    if (query.isPlanning) return <ProgressStatus label={t('transfer.checking')} progress={progress} />;
    if (!plan || query.isError) return null;
    const count = listValuesToWrite(plan, request).length;
    return (
      <Button
        label={t(`transfer.submit.${source.kind}`, { count })}
        disabled={count === 0}
        isFlexible
        onPress={() => importMutation.mutate(plan)}
      />
    );
  }

  return (
    <ScreenLayout title={t(`transfer.importTitles.${source.kind}`)} footer={renderFooter()}>
      <ImportRowList
        query={query}
        table={request.table}
        header={
          <>
            <ImportSummary source={source} request={request} plan={query.data} />
            <ImportColumnsSection source={source} request={request} onChange={setRequest} />
            <ImportOptionsSection source={source} request={request} onChange={setRequest} />
          </>
        }
      />
    </ScreenLayout>
  );
}
