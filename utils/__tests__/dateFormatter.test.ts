import { toInstant } from '@/test/testDatabase';

import { createDateFormatter } from '../dateFormatter';

test.each([
  ['ja', '4月14日(水) 9:41'],
  ['en', 'Wed, Apr 14 9:41'],
])('formats a local date-time in %s', (language, expectedText) => {
  expect(createDateFormatter(language, '2027-04-14').formatDateTime(toInstant('2027-04-14T09:41'))).toBe(
    expectedText,
  );
});

test.each([
  ['2027-12-01', '12/1'],
  ['2026-12-28', '12/28'],
  ['2026-04-14', '2026/4/14'],
])('in January 2027, formats %s as %s', (date, expectedText) => {
  expect(createDateFormatter('ja', '2027-01-09').formatShortDate(date)).toBe(expectedText);
});

test.each([
  ['ja', '2026年3月21日〜4月20日'],
  ['en', 'Mar 21–Apr 20, 2026'],
])('a range in another year states the year once in %s', (language, expectedText) => {
  expect(createDateFormatter(language, '2027-04-14').formatDateRange('2026-03-21', '2026-04-20')).toBe(
    expectedText,
  );
});
