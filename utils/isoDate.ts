import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A local calendar date, `YYYY-MM-DD`. It does not move with the time zone. */
export type IsoDate = string;

/** An instant in the UTC form of `Date.prototype.toISOString`, so string order is time order. */
export type IsoDateTime = string;

/** Returns the local calendar date of `instant`. */
export function toIsoDate(instant: Date | IsoDateTime): IsoDate {
  return formatISO(new Date(instant), { representation: 'date' });
}

/** Returns local midnight at the start of `date`. */
export function parseIsoDate(date: IsoDate): Date {
  return parseISO(date);
}

/** Returns the first instant of the local day `date`, for comparison with date-time columns. */
export function getDayStart(date: IsoDate): IsoDateTime {
  return parseIsoDate(date).toISOString();
}

export function addIsoDays(date: IsoDate, dayCount: number): IsoDate {
  return toIsoDate(addDays(parseIsoDate(date), dayCount));
}

/** Adds `monthCount` months, clamping the day to the length of the resulting month. */
export function addIsoMonths(date: IsoDate, monthCount: number): IsoDate {
  return toIsoDate(addMonths(parseIsoDate(date), monthCount));
}

/** Returns `endDate` minus `startDate` in calendar days. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return differenceInCalendarDays(parseIsoDate(endDate), parseIsoDate(startDate));
}
