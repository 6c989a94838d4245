import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ja } from 'date-fns/locale/ja';
import { parseISO } from 'date-fns/parseISO';

import type { Language } from '@/constants/languages';

import type { IsoDate, IsoDateTime } from './isoDate';

type DateValue = IsoDate | IsoDateTime;

/** Formats in the local time zone. A date omits its year if it is in the current year or within three months of today. */
export interface DateFormatter {
  /** 4/14, Apr 14 */
  formatShortDate(value: DateValue): string;
  /** 4月14日, Apr 14 */
  formatDate(value: DateValue): string;
  /** 4月14日(水), Wed, Apr 14 */
  formatDateWithWeekday(value: DateValue): string;
  /** 3月21日〜4月20日, Mar 21–Apr 20 */
  formatDateRange(startDate: IsoDate, endDate: IsoDate): string;
  /** 4月14日(水) 9:41, Wed, Apr 14 9:41 */
  formatDateTime(value: IsoDateTime): string;
  /** 9:41, 15:00 */
  formatTime(value: IsoDateTime): string;
  /** 2027年4月, April 2027 */
  formatMonth(value: DateValue): string;
  /** Formats with a date-fns `pattern`, such as `EEEE` for the weekday. */
  formatPattern(value: DateValue, pattern: string): string;
}

const IMPLIED_YEAR_MONTH_COUNT = 3;

const DATE_LOCALES = { ja, en: enUS };

const MONTH_PATTERNS = { ja: 'yyyy年M月', en: 'MMMM yyyy' };
const RANGE_SEPARATORS = { ja: '〜', en: '–' };
const PATTERNS_WITHOUT_YEAR = {
  ja: { short: 'M/d', medium: 'M月d日', weekday: 'M月d日(E)' },
  en: { short: 'MMM d', medium: 'MMM d', weekday: 'E, MMM d' },
};
const PATTERNS_WITH_YEAR = {
  ja: { short: 'yyyy/M/d', medium: 'yyyy年M月d日', weekday: 'yyyy年M月d日(E)' },
  en: { short: 'MMM d, yyyy', medium: 'MMM d, yyyy', weekday: 'E, MMM d, yyyy' },
};

export function createDateFormatter(language: Language, today: IsoDate): DateFormatter {
  const currentDate = parseISO(today);

  function formatPattern(value: DateValue, pattern: string): string {
    return format(parseISO(value), pattern, { locale: DATE_LOCALES[language] });
  }

  function formatStyle(value: DateValue, style: 'short' | 'medium' | 'weekday'): string {
    const date = parseISO(value);
    const isYearImplied =
      date.getFullYear() === currentDate.getFullYear() ||
      Math.abs(differenceInCalendarMonths(date, currentDate)) <= IMPLIED_YEAR_MONTH_COUNT;
    const patterns = isYearImplied ? PATTERNS_WITHOUT_YEAR : PATTERNS_WITH_YEAR;
    return formatPattern(value, patterns[language][style]);
  }

  function formatTime(value: IsoDateTime): string {
    return formatPattern(value, 'H:mm');
  }

  function formatDateRange(startDate: IsoDate, endDate: IsoDate): string {
    // A range that ends in the current year needs no year. Otherwise Japanese puts the year first, English last.
    const needsYear = endDate.slice(0, 4) !== today.slice(0, 4);
    const startPatterns = needsYear && language === 'ja' ? PATTERNS_WITH_YEAR : PATTERNS_WITHOUT_YEAR;
    const endPatterns = needsYear && language === 'en' ? PATTERNS_WITH_YEAR : PATTERNS_WITHOUT_YEAR;
    return (
      formatPattern(startDate, startPatterns[language].medium) +
      RANGE_SEPARATORS[language] +
      formatPattern(endDate, endPatterns[language].medium)
    );
  }

  return {
    formatShortDate: (value) => formatStyle(value, 'short'),
    formatDate: (value) => formatStyle(value, 'medium'),
    formatDateWithWeekday: (value) => formatStyle(value, 'weekday'),
    formatDateTime: (value) => `${formatStyle(value, 'weekday')} ${formatTime(value)}`,
    formatMonth: (value) => formatPattern(value, MONTH_PATTERNS[language]),
    formatDateRange,
    formatTime,
    formatPattern,
  };
}
