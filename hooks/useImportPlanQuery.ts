import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';

import { DATABASE_QUERY_KEY, useDatabase } from '@/contexts/DatabaseContext';
import { useServices } from '@/contexts/ServicesContext';
import { IMPORTERS } from '@/services/import/importers';
import type { ImportKind, ImportPlan, ImportRequest } from '@/services/import/ImportPlan';
import type { ProgressListener } from '@/utils/processInChunks';

import type { QueryState } from './useDatabaseQuery';

interface ImportPlanQuery extends QueryState<ImportPlan> {
  /** True while `data` is missing or belongs to an earlier request. */
  isPlanning: boolean;
}

/** Plans the import again whenever a choice in `request` changes. The rows of `request.table` must not change. */
export function useImportPlanQuery(
  kind: ImportKind,
  request: ImportRequest,
  onProgress: ProgressListener,
): ImportPlanQuery {
  const { t } = useTranslation();
  const database = useDatabase();
  const { generateId } = useServices();
  const { table, ...choices } = request;

  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: [DATABASE_QUERY_KEY, 'importPlan', useId(), table.headerIndex, choices],
    queryFn: ({ signal }) =>
      IMPORTERS[kind].planImport(database, request, {
        t,
        generateId,
        onProgress: (fraction) => {
          if (signal.aborted) throw new Error('signal was aborted while the import was being planned');
          onProgress(fraction);
        },
      }),
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
    structuralSharing: false,
    gcTime: 0,
  });
  return { data, isError, refetch: () => refetch(), isPlanning: isFetching };
}
