import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DayCell, type DayCaption } from '@/components/calendar/DayCell';
import { useDisplayLanguage } from '@/hooks/useLocale';
import type { IsoDate } from '@/utils/isoDate';
import { formatCompactNumber, formatYen } from '@/utils/numberFormat';

interface CalendarDayCellProps {
  date: IsoDate;
  /** Undefined for a day without orders, which differs from a day that nets to 0. */
  netSales: number | undefined;
  isClosingDate: boolean;
  isSelected: boolean;
  onPress(): void;
}

export function CalendarDayCell({ netSales, isClosingDate, ...cellProps }: CalendarDayCellProps): ReactNode {
  const { t } = useTranslation();
  const language = useDisplayLanguage();
  const captions: DayCaption[] = [];
  if (netSales !== undefined) {
    captions.push({
      text: formatCompactNumber(netSales, language),
      description: formatYen(netSales),
      color: netSales < 0 ? 'dangerText' : 'primaryText',
    });
  }
  if (isClosingDate) {
    captions.push({
      text: t('orders.calendar.closingMark'),
      description: t('progress.closingDay.title'),
      color: 'textSecondary',
    });
  }
  return <DayCell captions={captions} {...cellProps} />;
}
