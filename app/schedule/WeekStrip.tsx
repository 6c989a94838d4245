import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DayCell, WeekdayLabels, type DayCaption } from '@/components/calendar/DayCell';
import { PeriodStepper } from '@/components/sales/PeriodStepper';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/tokens';
import { useToday } from '@/contexts/TodayContext';
import { useDateFormatter } from '@/hooks/useLocale';
import { useDayVisitCountsQuery } from '@/hooks/useScheduleQueries';
import { DAYS_PER_WEEK, listWeeks } from '@/utils/calendarDays';
import { addIsoDays, type IsoDate } from '@/utils/isoDate';

const CAPTION_COLORS = { planned: 'primaryText', overdue: 'dangerText', visited: 'successText' } as const;

interface WeekStripProps {
  selectedDate: IsoDate;
  onSelectDate(date: IsoDate): void;
}

/** The week of `selectedDate`. A day shows its remaining visits, or its completed ones when none remain. */
export function WeekStrip({ selectedDate, onSelectDate }: WeekStripProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { formatDateWithWeekday } = useDateFormatter();
  const dates = listWeeks(selectedDate, selectedDate).flat();
  const dayCounts = useDayVisitCountsQuery(dates).data;

  function buildCaption(state: keyof typeof CAPTION_COLORS, customerCount: number): DayCaption {
    return {
      text: t(`schedule.dayCaptions.${state}`, { customerCount }),
      description: t(`schedule.counts.${state}`, { customerCount }),
      color: CAPTION_COLORS[state],
    };
  }

  function getCaptions(date: IsoDate): DayCaption[] {
    const { plannedCount = 0, visitedCount = 0 } = dayCounts?.find((day) => day.date === date) ?? {};
    if (plannedCount > 0) return [buildCaption(date < today ? 'overdue' : 'planned', plannedCount)];
    return visitedCount > 0 ? [buildCaption('visited', visitedCount)] : [];
  }

  return (
    <Card style={styles.card}>
      <PeriodStepper
        title={formatDateWithWeekday(selectedDate)}
        previousLabel={t('schedule.previousWeek')}
        nextLabel={t('schedule.nextWeek')}
        onStep={(step) => onSelectDate(addIsoDays(selectedDate, step * DAYS_PER_WEEK))}
      />
      <WeekdayLabels dates={dates} />
      <View style={styles.days}>
        {dates.map((date) => (
          <DayCell
            key={date}
            date={date}
            captions={getCaptions(date)}
            isSelected={date === selectedDate}
            onPress={() => onSelectDate(date)}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.xs, paddingTop: 0, paddingBottom: SPACING.sm },
  days: { flexDirection: 'row' },
});
