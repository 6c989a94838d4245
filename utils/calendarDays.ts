import holidayJp from '@holiday-jp/holiday_jp';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';

import { addIsoDays, parseIsoDate, toIsoDate, type IsoDate } from './isoDate';

export const DAYS_PER_WEEK = 7;
const SUNDAY_INDEX = 0;
const SATURDAY_INDEX = 6;

export type DayType = 'weekday' | 'saturday' | 'sunday';

/** Both bounds are inclusive. */
export function listDates(startDate: IsoDate, endDate: IsoDate): IsoDate[] {
  return eachDayOfInterval({ start: parseIsoDate(startDate), end: parseIsoDate(endDate) }).map(toIsoDate);
}

/** Returns the weeks, from Sunday to Saturday, that contain the dates from `startDate` to `endDate`. */
export function listWeeks(startDate: IsoDate, endDate: IsoDate): IsoDate[][] {
  return eachWeekOfInterval({ start: parseIsoDate(startDate), end: parseIsoDate(endDate) })
    .map(toIsoDate)
    .map((sunday) => listDates(sunday, addIsoDays(sunday, SATURDAY_INDEX)));
}

export function getDayType(date: IsoDate): DayType {
  const weekdayIndex = parseIsoDate(date).getDay();
  if (weekdayIndex === SUNDAY_INDEX) return 'sunday';
  return weekdayIndex === SATURDAY_INDEX ? 'saturday' : 'weekday';
}

/** Returns whether `date` is a public holiday in Japan. */
export function isPublicHoliday(date: IsoDate): boolean {
  return date in holidayJp.holidays;
}
