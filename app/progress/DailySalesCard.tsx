import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartCard } from '@/components/charts/ChartCard';
import { type ChartColumn } from '@/components/charts/SignedColumnChart';
import type { DailySales } from '@/database/repositories/salesProgress';
import type { SalesPeriod } from '@/domain/salesPeriod';
import { useDateFormatter, useDisplayLanguage } from '@/hooks/useLocale';
import { DAYS_PER_WEEK, listDates } from '@/utils/calendarDays';
import type { IsoDate } from '@/utils/isoDate';
import { formatCompactNumber, formatYen } from '@/utils/numberFormat';
import { joinDetails } from '@/utils/text';

/** Selects the last day with an order until the user selects a day of `period`. */
export function DailySalesCard({
  period,
  dailySales,
}: {
  period: SalesPeriod;
  dailySales: DailySales[];
}): ReactNode {
  const { t } = useTranslation();
  const language = useDisplayLanguage();
  const { formatDateWithWeekday, formatPattern } = useDateFormatter();
  const [pressedDate, setPressedDate] = useState<IsoDate>();
  const dates = listDates(period.startDate, period.endDate);
  const selectedDate =
    dates.find((date) => date === pressedDate) ?? dailySales.at(-1)?.date ?? period.startDate;
  const selectedIndex = dates.indexOf(selectedDate);

  const columns = dates.map((date, dayIndex): ChartColumn => {
    const value = dailySales.find((day) => day.date === date)?.netSales ?? 0;
    return {
      value,
      label: dayIndex % DAYS_PER_WEEK === 0 ? formatPattern(date, 'M/d') : undefined,
      description: joinDetails([formatDateWithWeekday(date), formatYen(value)]),
    };
  });

  return (
    <ChartCard
      label={t('progress.dailySales')}
      columns={columns}
      selectedIndex={selectedIndex}
      onSelect={(dayIndex) => setPressedDate(dates[dayIndex])}
      formatGridValue={(value) => formatCompactNumber(value, language)}
    />
  );
}
