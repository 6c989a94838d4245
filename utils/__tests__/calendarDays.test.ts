import { getDayType, isPublicHoliday, listDates, listWeeks } from '../calendarDays';

test('lists each date once across the start of daylight saving time', () => {
  expect(listDates('2027-03-13', '2027-03-15')).toEqual(['2027-03-13', '2027-03-14', '2027-03-15']);
});

test('lists the weeks of a month from their Sundays', () => {
  const weeks = listWeeks('2027-05-01', '2027-05-31');

  expect(weeks.map((dates) => dates.length)).toEqual([7, 7, 7, 7, 7, 7]);
  expect(weeks.flat()).toEqual(listDates('2027-04-25', '2027-06-05'));
});

test.each([
  ['2027-04-16', 'weekday'],
  ['2027-04-17', 'saturday'],
  ['2027-04-18', 'sunday'],
])('%s is a %s', (date, expected) => {
  expect(getDayType(date)).toBe(expected);
});

test('April 29 is the only public holiday of April 2027', () => {
  expect(listDates('2027-04-01', '2027-04-30').filter(isPublicHoliday)).toEqual(['2027-04-29']);
});
