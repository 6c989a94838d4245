import { addIsoDays, addIsoMonths, countDaysBetween, getDayStart, toIsoDate } from '../isoDate';

test.each(['2027-03-21T00:00', '2027-03-21T08:30', '2027-03-21T23:59'])(
  'the local time %s is dated March 21',
  (localTime) => {
    expect(toIsoDate(new Date(localTime))).toBe('2027-03-21');
  },
);

test.each([
  ['2027-03-14', '2027-03-15'],
  ['2027-11-07', '2027-11-08'],
])('adds a day across the daylight saving change on %s', (date, expectedDate) => {
  expect(addIsoDays(date, 1)).toBe(expectedDate);
});

test('counts calendar days across a daylight saving change', () => {
  expect(countDaysBetween('2027-03-01', '2027-03-31')).toBe(30);
});

test('clamps the day when adding a month', () => {
  expect(addIsoMonths('2027-01-31', 1)).toBe('2027-02-28');
});

test('a day starts at local midnight', () => {
  expect(getDayStart('2027-04-14')).toBe(new Date(2027, 3, 14).toISOString());
});
