import fc from 'fast-check';

import { addIsoDays } from '@/utils/isoDate';

import {
  countRemainingDays,
  getPreviousYearPeriod,
  getSalesPeriod,
  getTargetStartRange,
  isInPeriod,
  shiftPeriod,
} from '../salesPeriod';

const CLOSING_DAYS = Array.from({ length: 31 }, (_, dayIndex) => dayIndex + 1);
const dateArbitrary = fc.integer({ min: 0, max: 3000 }).map((dayCount) => addIsoDays('2024-01-01', dayCount));

test.each([
  ['2027-03-25', 20, '2027-03-21', '2027-04-20'],
  ['2027-03-20', 20, '2027-02-21', '2027-03-20'],
  ['2027-12-21', 20, '2027-12-21', '2028-01-20'],
  ['2027-02-10', 31, '2027-02-01', '2027-02-28'],
  ['2027-01-31', 30, '2027-01-31', '2027-02-28'],
  ['2027-03-01', 30, '2027-03-01', '2027-03-30'],
  ['2027-03-31', 30, '2027-03-31', '2027-04-30'],
  ['2028-02-29', 28, '2028-02-29', '2028-03-28'],
])('%s with closingDay %d is in %s to %s', (date, closingDay, startDate, endDate) => {
  expect(getSalesPeriod(date, closingDay)).toEqual({ startDate, endDate });
});

test.each([0, 32, 1.5, NaN])('rejects closingDay %d', (closingDay) => {
  expect(() => getSalesPeriod('2027-04-14', closingDay)).toThrow(RangeError);
});

describe.each(CLOSING_DAYS)('closingDay %d', (closingDay) => {
  test('periods cover the calendar with no gap or overlap', () => {
    const property = fc.property(dateArbitrary, (date) => {
      const period = getSalesPeriod(date, closingDay);
      const nextDate = addIsoDays(period.endDate, 1);

      expect(isInPeriod(date, period)).toBe(true);
      expect(getSalesPeriod(period.startDate, closingDay)).toEqual(period);
      expect(getSalesPeriod(period.endDate, closingDay)).toEqual(period);
      expect(getSalesPeriod(nextDate, closingDay).startDate).toBe(nextDate);
      expect(shiftPeriod(period, 1, closingDay).startDate).toBe(nextDate);
    });
    fc.assert(property, { seed: closingDay, numRuns: 50, examples: [['2027-02-28'], ['2028-02-29']] });
  });

  test("a period's start is in its own target range and not in that of the next period", () => {
    const property = fc.property(dateArbitrary, (date) => {
      const period = getSalesPeriod(date, closingDay);

      expect(isInPeriod(period.startDate, getTargetStartRange(period))).toBe(true);
      expect(isInPeriod(period.startDate, getTargetStartRange(shiftPeriod(period, 1, closingDay)))).toBe(
        false,
      );
    });
    fc.assert(property, { seed: closingDay, numRuns: 20, examples: [['2027-03-01']] });
  });
});

test.each([
  ['2027-03-21', '2027-04-20', '2026-03-21', '2026-04-20'],
  ['2028-02-01', '2028-02-29', '2027-02-01', '2027-02-28'],
  ['2028-02-29', '2028-03-28', '2027-03-01', '2027-03-28'],
])('the year before %s to %s is %s to %s', (startDate, endDate, expectedStart, expectedEnd) => {
  expect(getPreviousYearPeriod({ startDate, endDate })).toEqual({
    startDate: expectedStart,
    endDate: expectedEnd,
  });
});

test.each([
  ['2027-04-14', 7],
  ['2027-04-20', 1],
  ['2027-04-21', null],
])('on %s the remaining day count is %s', (today, expected) => {
  expect(countRemainingDays({ startDate: '2027-03-21', endDate: '2027-04-20' }, today)).toBe(expected);
});
