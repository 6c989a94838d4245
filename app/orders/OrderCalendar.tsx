import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { WeekdayLabels } from '@/components/calendar/DayCell';
import { PeriodStepper } from '@/components/sales/PeriodStepper';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/tokens';
import { useSettings } from '@/contexts/SettingsContext';
import { useToday } from '@/contexts/TodayContext';
import type { DailySales } from '@/database/repositories/salesProgress';
import { getCalendarMonth, getSalesPeriod, isInPeriod } from '@/domain/salesPeriod';
import { useDateFormatter } from '@/hooks/useLocale';
import { listWeeks } from '@/utils/calendarDays';
import { addIsoMonths, type IsoDate } from '@/utils/isoDate';
import { formatYen } from '@/utils/numberFormat';

import { CalendarDayCell } from './CalendarDayCell';

interface OrderCalendarProps {
  /** The calendar shows the month of this date. */
  selectedDate: IsoDate;
  dailySales: DailySales[];
  onSelectDay(date: IsoDate): void;
  /** Receives the date to select in the new month: today if it is in that month, and otherwise its first day. */
  onChangeMonth(date: IsoDate): void;
}

export function OrderCalendar({
  selectedDate,
  dailySales,
  onSelectDay,
  onChangeMonth,
}: OrderCalendarProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { closingDay } = useSettings().settings;
  const { formatMonth } = useDateFormatter();
  const month = getCalendarMonth(selectedDate);
  const weeks = listWeeks(month.startDate, month.endDate);
  const closingDate = getSalesPeriod(month.startDate, closingDay).endDate;
  const monthNetSales = dailySales.reduce((total, day) => total + day.netSales, 0);

  function stepMonth(step: number): void {
    const firstDate = addIsoMonths(month.startDate, step);
    onChangeMonth(isInPeriod(today, getCalendarMonth(firstDate)) ? today : firstDate);
  }

  function renderDay(date: IsoDate): ReactNode {
    if (!isInPeriod(date, month)) return <View key={date} style={styles.column} />;
    return (
      <CalendarDayCell
        key={date}
        date={date}
        netSales={dailySales.find((day) => day.date === date)?.netSales}
        isClosingDate={date === closingDate}
        isSelected={date === selectedDate}
        onPress={() => onSelectDay(date)}
      />
    );
  }

  return (
    <Card style={styles.card}>
      <PeriodStepper
        title={formatMonth(selectedDate)}
        subtitle={t('orders.calendar.netSales', { amount: formatYen(monthNetSales) })}
        previousLabel={t('orders.calendar.previousMonth')}
        nextLabel={t('orders.calendar.nextMonth')}
        onStep={stepMonth}
      />
      <WeekdayLabels dates={weeks[0] ?? []} />
      {weeks.map((dates) => (
        <View key={dates[0]} style={styles.week}>
          {dates.map(renderDay)}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
  week: { flexDirection: 'row' },
  column: { flex: 1 },
});
