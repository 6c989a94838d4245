import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { setDate } from 'date-fns/setDate';

import {
  addIsoDays,
  addIsoMonths,
  countDaysBetween,
  parseIsoDate,
  toIsoDate,
  type IsoDate,
} from '@/utils/isoDate';

export const MONTH_END_CLOSING_DAY = 31;

/** Both dates are inclusive. */
export interface SalesPeriod {
  startDate: IsoDate;
  endDate: IsoDate;
}

function getClosingDate(dateInMonth: IsoDate, closingDay: number): IsoDate {
  const date = parseIsoDate(dateInMonth);
  return toIsoDate(setDate(date, Math.min(closingDay, getDaysInMonth(date))));
}

/** Returns the sales period that contains `date`. A month shorter than `closingDay` closes on its last day. */
export function getSalesPeriod(date: IsoDate, closingDay: number): SalesPeriod {
  if (!Number.isInteger(closingDay) || closingDay < 1 || closingDay > MONTH_END_CLOSING_DAY) {
    throw new RangeError(
      `closingDay must be an integer from 1 to ${MONTH_END_CLOSING_DAY}, received ${closingDay}`,
    );
  }
  const dateInClosingMonth = date <= getClosingDate(date, closingDay) ? date : addIsoMonths(date, 1);
  const previousClosingDate = getClosingDate(addIsoMonths(dateInClosingMonth, -1), closingDay);
  return {
    startDate: addIsoDays(previousClosingDate, 1),
    endDate: getClosingDate(dateInClosingMonth, closingDay),
  };
}

export function getCalendarMonth(date: IsoDate): SalesPeriod {
  return getSalesPeriod(date, MONTH_END_CLOSING_DAY);
}

export function isInPeriod(date: IsoDate, { startDate, endDate }: SalesPeriod): boolean {
  return date >= startDate && date <= endDate;
}

/** Returns the period that closes `monthCount` months after `period`, or before it for a negative count. */
export function shiftPeriod(period: SalesPeriod, monthCount: number, closingDay: number): SalesPeriod {
  // The first day of a month is always in the period that closes in that month.
  return getSalesPeriod(addIsoMonths(getCalendarMonth(period.endDate).startDate, monthCount), closingDay);
}

/** Returns the same dates one year earlier. February 29 becomes March 1 as a start and February 28 as an end. */
export function getPreviousYearPeriod({ startDate, endDate }: SalesPeriod): SalesPeriod {
  return {
    startDate: addIsoDays(addIsoMonths(startDate, -12), startDate.endsWith('-02-29') ? 1 : 0),
    endDate: addIsoMonths(endDate, -12),
  };
}

/**
 * Returns the range of start dates, over all closing days, of a period that closes in the same month as
 * `period`. A target is looked up in this range, so it survives a change of closing day.
 */
export function getTargetStartRange(period: SalesPeriod): SalesPeriod {
  const closingMonthStart = getCalendarMonth(period.endDate).startDate;
  return { startDate: addIsoDays(addIsoMonths(closingMonthStart, -1), 1), endDate: closingMonthStart };
}

/** Counts `today` and the later days of `period`. Returns null when `today` is outside it. */
export function countRemainingDays(period: SalesPeriod, today: IsoDate): number | null {
  return isInPeriod(today, period) ? countDaysBetween(today, period.endDate) + 1 : null;
}
