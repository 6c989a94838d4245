import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describeOrderCounts, describeRemainingAmount } from '@/components/sales/salesText';
import { IconButton } from '@/components/ui/IconButton';
import { useServices } from '@/contexts/ServicesContext';
import type { SalesProgress } from '@/database/repositories/salesProgress';
import { useDateFormatter } from '@/hooks/useLocale';
import { useToast } from '@/hooks/useToast';
import type { DateFormatter } from '@/utils/dateFormatter';
import { formatPercentage, formatYen, NO_VALUE_TEXT } from '@/utils/numberFormat';
import { joinDetails } from '@/utils/text';

import { listPreviousYearFigures } from './PreviousYearCard';

function buildProgressText(
  progress: SalesProgress,
  t: TFunction,
  { formatDateRange }: DateFormatter,
): string {
  const { period, netSales, target, achievementRate, remainingAmount } = progress.summary;
  const achievementText = joinDetails([
    formatPercentage(achievementRate),
    remainingAmount !== null && describeRemainingAmount(remainingAmount, t),
  ]);
  return [
    `${t('progress.title')} ${formatDateRange(period.startDate, period.endDate)}`,
    `${t('progress.netSales')}: ${formatYen(netSales)} (${describeOrderCounts(progress.summary, t)})`,
    `${t('progress.target')}: ${target === null ? NO_VALUE_TEXT : formatYen(target)}`,
    `${t('progress.achievementRate')}: ${achievementText}`,
    ...listPreviousYearFigures(progress, t).map(({ label, value }) => `${label}: ${value}`),
  ].join('\n');
}

export function ShareProgressButton({ progress }: { progress: SalesProgress }): ReactNode {
  const { t } = useTranslation();
  const { shareText } = useServices();
  const { showError } = useToast();
  const dateFormatter = useDateFormatter();

  function shareProgress(): void {
    shareText(buildProgressText(progress, t, dateFormatter)).catch(() =>
      showError(t('progress.shareFailed')),
    );
  }

  return <IconButton icon="share-outline" label={t('common.share')} onPress={shareProgress} />;
}
