import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PeriodStepper } from '@/components/sales/PeriodStepper';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/tokens';
import { useSettings } from '@/contexts/SettingsContext';
import { useToday } from '@/contexts/TodayContext';
import type { DailySales } from '@/database/repositories/salesProgress';
import { getCalendarMonth, getSalesPeriod, isInPeriod } from '@/domain/salesPeriod';
import { useDateFormatter } from '@/hooks/useLocale';
import { getDayType, listWeeks } from '@/utils/calendarDays';
import { addIsoMonths, type IsoDate } from '@/utils/isoDate';
import { formatYen } from '@/utils/numberFormat';

import { CalendarDayCell, DAY_TYPE_COLORS } from './CalendarDayCell';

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
  const { formatMonth, formatPattern } = useDateFormatter();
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
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {weeks[0]?.map((date) => (
          <AppText
            key={date}
            variant="caption"
            color={DAY_TYPE_COLORS[getDayType(date)]}
            isCentered
            style={styles.column}
          >
            {formatPattern(date, 'EEEEE')}
          </AppText>
        ))}
      </View>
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
  weekdays: { paddingVertical: SPACING.xs },
  column: { flex: 1 },
});
