import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, type ColorName } from '@/constants/tokens';
import { useToday } from '@/contexts/TodayContext';
import { useDateFormatter } from '@/hooks/useLocale';
import { useThemeColors } from '@/hooks/useThemeColors';
import { getDayType, isPublicHoliday, type DayType } from '@/utils/calendarDays';
import type { IsoDate } from '@/utils/isoDate';
import { joinDetails } from '@/utils/text';

import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

const DAY_TYPE_COLORS: Record<DayType, ColorName> = {
  weekday: 'text',
  saturday: 'primaryText',
  sunday: 'dangerText',
};

export interface DayCaption {
  text: string;
  color: ColorName;
  /** The unabbreviated text, for the cell's accessible name. */
  description: string;
}

interface DayCellProps {
  date: IsoDate;
  captions: DayCaption[];
  isSelected: boolean;
  onPress(): void;
}

/** A selectable day of a calendar row. Sundays and public holidays are red, and Saturdays blue. */
export function DayCell({ date, captions, isSelected, onPress }: DayCellProps): ReactNode {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const { formatDateWithWeekday, formatPattern } = useDateFormatter();
  const isToday = date === useToday();
  const isHoliday = isPublicHoliday(date);

  function getTextColor(unselectedColor: ColorName): ColorName {
    return isSelected ? 'onFill' : unselectedColor;
  }

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={joinDetails([
        formatDateWithWeekday(date),
        isToday && t('common.today'),
        isHoliday && t('orders.calendar.holiday'),
        ...captions.map((caption) => caption.description),
      ])}
      onPress={onPress}
      style={[
        styles.cell,
        isToday && { backgroundColor: colors.primaryBackground },
        isSelected && { backgroundColor: colors.primary },
      ]}
    >
      <AppText
        color={getTextColor(DAY_TYPE_COLORS[isHoliday ? 'sunday' : getDayType(date)])}
        style={styles.day}
      >
        {formatPattern(date, 'd')}
      </AppText>
      {captions.map(({ text, color }) => (
        <AppText
          key={text}
          variant="badge"
          color={getTextColor(color)}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.caption}
        >
          {text}
        </AppText>
      ))}
    </Touchable>
  );
}

/** The weekday initials above a row of `DayCell`. */
export function WeekdayLabels({ dates }: { dates: IsoDate[] }): ReactNode {
  const { formatPattern } = useDateFormatter();
  return (
    <View aria-hidden style={styles.weekdays}>
      {dates.map((date) => (
        <AppText
          key={date}
          variant="caption"
          color={DAY_TYPE_COLORS[getDayType(date)]}
          isCentered
          style={styles.weekday}
        >
          {formatPattern(date, 'EEEEE')}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Seven columns of the minimum target width would not fit a 320 pt screen.
  cell: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    borderRadius: RADIUS.input,
    paddingVertical: SPACING.xs,
  },
  day: { fontWeight: '500' },
  caption: { fontSize: 10, lineHeight: 14 },
  weekdays: { flexDirection: 'row', paddingVertical: SPACING.xs },
  weekday: { flex: 1 },
});
