import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING, type ColorName } from '@/constants/tokens';
import { useToday } from '@/contexts/TodayContext';
import { useDateFormatter, useDisplayLanguage } from '@/hooks/useLocale';
import { useThemeColors } from '@/hooks/useThemeColors';
import { getDayType, isPublicHoliday, type DayType } from '@/utils/calendarDays';
import type { IsoDate } from '@/utils/isoDate';
import { formatCompactNumber, formatYen } from '@/utils/numberFormat';
import { joinDetails } from '@/utils/text';

export const DAY_TYPE_COLORS: Record<DayType, ColorName> = {
  weekday: 'text',
  saturday: 'primaryText',
  sunday: 'dangerText',
};

interface CalendarDayCellProps {
  date: IsoDate;
  /** Undefined for a day without orders, which differs from a day that nets to 0. */
  netSales: number | undefined;
  isClosingDate: boolean;
  isSelected: boolean;
  onPress(): void;
}

function CellCaption({ text, color }: { text: string; color: ColorName }): ReactNode {
  return (
    <AppText variant="badge" color={color} numberOfLines={1} adjustsFontSizeToFit style={styles.caption}>
      {text}
    </AppText>
  );
}

export function CalendarDayCell({
  date,
  netSales,
  isClosingDate,
  isSelected,
  onPress,
}: CalendarDayCellProps): ReactNode {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const language = useDisplayLanguage();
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
        isClosingDate && t('progress.closingDay.title'),
        netSales !== undefined && formatYen(netSales),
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
      {netSales !== undefined && (
        <CellCaption
          text={formatCompactNumber(netSales, language)}
          color={getTextColor(netSales < 0 ? 'dangerText' : 'primaryText')}
        />
      )}
      {isClosingDate && (
        <CellCaption text={t('orders.calendar.closingMark')} color={getTextColor('textSecondary')} />
      )}
    </Touchable>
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
});
