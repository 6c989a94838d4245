import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useDatabase } from '@/contexts/DatabaseContext';
import { useServices } from '@/contexts/ServicesContext';
import { useToday } from '@/contexts/TodayContext';
import type { SalesPeriod } from '@/domain/salesPeriod';
import { CSV_EXPORTERS, type ExportKind } from '@/services/export/csvExports';
import type { ProgressListener } from '@/utils/processInChunks';

import { useToast } from './useToast';

const CSV_MIME_TYPE = 'text/csv';

export type ExportDestination = 'share' | 'directory';

interface ExportRequest {
  period: SalesPeriod;
  destination: ExportDestination;
}

export function useCsvExport(
  kind: ExportKind,
  onProgress: ProgressListener,
  onExported: () => void,
): UseMutationResult<void, Error, ExportRequest> {
  const { t } = useTranslation();
  const database = useDatabase();
  const services = useServices();
  const today = useToday();
  const { showError, showInfo, showSuccess } = useToast();

  async function exportCsv({ period, destination }: ExportRequest): Promise<void> {
    const csv = await database.runRead((executor) =>
      CSV_EXPORTERS[kind](executor, { period, t, onProgress }),
    );
    if (csv === null) return showInfo(t('transfer.nothingToExport'));

    const dates = kind === 'customers' ? [today] : [period.startDate, period.endDate];
    const fileName = `${[t(`transfer.exports.${kind}`), ...dates].join('_')}.csv`;
    const temporaryUri = await services.fileStore.createTemporaryFile(
      fileName,
      new TextEncoder().encode(csv),
    );

    if (destination === 'share') {
      await services.shareTemporaryFile(temporaryUri, CSV_MIME_TYPE);
      onExported();
    } else if (await services.saveToPickedDirectory(temporaryUri, CSV_MIME_TYPE)) {
      showSuccess(t('transfer.exportSaved', { fileName }));
      onExported();
    }
  }

  return useMutation({ mutationFn: exportCsv, onError: () => showError(t('transfer.exportFailed')) });
}
