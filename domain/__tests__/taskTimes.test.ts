import { toInstant } from '@/test/testDatabase';

import { listDuePresets } from '../taskTimes';

test.each([
  ['2027-04-14T09:41', 'today', '2027-04-14T17:00'],
  ['2027-04-14T18:20', 'today', '2027-04-14T19:00'],
  ['2027-04-14T23:20', 'today', '2027-04-14T23:59'],
  ['2027-04-14T23:20', 'tomorrow', '2027-04-15T09:00'],
  ['2027-03-10T09:41', 'nextWeek', '2027-03-17T09:00'],
  ['2027-02-10T09:41', 'monthEnd', '2027-02-28T09:00'],
  ['2027-04-30T09:41', 'monthEnd', '2027-04-30T17:00'],
])('at %s the %s preset is %s', (now, name, expectedTime) => {
  expect(listDuePresets(new Date(now))).toContainEqual({ name, value: toInstant(expectedTime) });
});
