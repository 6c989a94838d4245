import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useServices } from '@/contexts/ServicesContext';
import type { DailyReport } from '@/database/repositories/dailyReport';
import { useCopyText } from '@/hooks/useCopyText';
import { useDateFormatter } from '@/hooks/useLocale';
import { useToast } from '@/hooks/useToast';

import { buildReportText } from './reportText';

/** The share and copy buttons of the screen's footer. */
export function ReportActions({ report, comment }: { report: DailyReport; comment: string }): ReactNode {
  const { t } = useTranslation();
  const dateFormatter = useDateFormatter();
  const { shareText } = useServices();
  const { showError } = useToast();
  const copyText = useCopyText();

  function getReportText(): string {
    return buildReportText(report, comment, { ...dateFormatter, t });
  }

  return (
    <>
      <Button
        variant="tonal"
        icon="share-outline"
        label={t('common.share')}
        onPress={() => shareText(getReportText()).catch(() => showError(t('progress.shareFailed')))}
      />
      <Button
        icon="copy-outline"
        label={t('report.copy')}
        onPress={() => copyText(getReportText(), t('report.copied'))}
        isFlexible
      />
    </>
  );
}
