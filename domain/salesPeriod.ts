import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { setDate } from 'date-fns/setDate';

import { addIsoDays, addIsoMonths, parseIsoDate, toIsoDate, type IsoDate } from '@/utils/isoDate';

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
