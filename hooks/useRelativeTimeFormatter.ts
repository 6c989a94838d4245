import { useTranslation } from 'react-i18next';

import { useToday } from '@/contexts/TodayContext';
import { countDaysBetween, toIsoDate, type IsoDateTime } from '@/utils/isoDate';

import { useDateFormatter } from './useLocale';

const DAY_NAMES_BY_OFFSET: Partial<Record<number, 'yesterday' | 'today' | 'tomorrow'>> = {
  [-1]: 'yesterday',
  0: 'today',
  1: 'tomorrow',
};

/** Returns a function that formats an instant as `Yesterday 15:00`, or with its date when it is further from today. */
export function useRelativeTimeFormatter(): (instant: IsoDateTime) => string {
  const { t } = useTranslation();
  const today = useToday();
  const { formatDateTime, formatTime } = useDateFormatter();

  return (instant) => {
    const dayName = DAY_NAMES_BY_OFFSET[countDaysBetween(today, toIsoDate(instant))];
    return dayName ? `${t(`common.${dayName}`)} ${formatTime(instant)}` : formatDateTime(instant);
  };
}
