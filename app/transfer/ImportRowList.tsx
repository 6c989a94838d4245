import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListLayout } from '@/components/layout/ListLayout';
import type { QueryState } from '@/hooks/useDatabaseQuery';
import type { ImportPlan } from '@/services/import/ImportPlan';
import type { ImportTable } from '@/services/import/importTable';

import { ImportRowItem } from './ImportRowItem';
import { buildImportSections } from './importSections';

interface ImportRowListProps {
  query: QueryState<ImportPlan>;
  table: ImportTable;
  header: ReactNode;
}

/** The problem, new and existing rows of a plan. */
export function ImportRowList({ query, table, header }: ImportRowListProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListLayout
      query={query}
      header={header}
      getSections={(plan) => buildImportSections(plan, t)}
      getRowKey={(row) => String(row.rowNumber)}
      renderRow={(row) => <ImportRowItem row={row} table={table} />}
      emptyState={{ icon: 'document-outline', message: t('transfer.refusals.empty') }}
    />
  );
}
