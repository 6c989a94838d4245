import fc from 'fast-check';

import { toInstant } from '@/test/testDatabase';
import { addIsoDays } from '@/utils/isoDate';

import { TASK_REPEATS } from '../task';
import { getNextOccurrence } from '../taskRepeat';

function buildOccurrence(localDueAt: string) {
  return { dueAt: toInstant(localDueAt), reminderAt: null, repeatDay: null };
}

test.each([
  ['daily', '2027-03-13', '2027-03-13', '2027-03-14'],
  ['daily', '2027-03-13', '2027-03-10', '2027-03-14'],
  ['daily', '2027-03-01', '2027-03-10', '2027-03-10'],
  ['weekly', '2027-03-10', '2027-03-10', '2027-03-17'],
  ['weekly', '2027-03-01', '2027-03-16', '2027-03-22'],
  ['monthly', '2027-01-10', '2027-04-01', '2027-02-10'],
  ['monthEnd', '2027-02-28', '2027-02-28', '2027-03-31'],
  ['monthEnd', '2027-02-10', '2027-02-10', '2027-02-28'],
  ['monthEnd', '2028-01-31', '2028-01-31', '2028-02-29'],
] as const)(
  'a %s task due %s and completed %s is next due %s',
  (repeat, dueDate, completionDate, expectedDate) => {
    const next = getNextOccurrence(
      repeat,
      buildOccurrence(`${dueDate}T09:00`),
      toInstant(`${completionDate}T12:00`),
    );

    expect(next.dueAt).toBe(toInstant(`${expectedDate}T09:00`));
  },
);

test('monthly from Jan 30 gives Feb 28, then Mar 30', () => {
  const january = buildOccurrence('2027-01-30T09:00');

  const february = getNextOccurrence('monthly', january, january.dueAt);
  const march = getNextOccurrence('monthly', february, february.dueAt);

  expect([february.dueAt, march.dueAt]).toEqual(['2027-02-28T09:00', '2027-03-30T09:00'].map(toInstant));
});

test('the reminder keeps its offset from the due time', () => {
  const current = { ...buildOccurrence('2027-04-14T09:00'), reminderAt: toInstant('2027-04-13T17:00') };

  expect(getNextOccurrence('weekly', current, current.dueAt).reminderAt).toBe(toInstant('2027-04-20T17:00'));
});

test('the next occurrence is always later than the current one', () => {
  const dateArbitrary = fc.nat(800).map((dayCount) => addIsoDays('2027-01-01', dayCount));
  fc.assert(
    fc.property(
      fc.constantFrom(...TASK_REPEATS),
      dateArbitrary,
      dateArbitrary,
      (repeat, dueDate, completionDate) => {
        const current = buildOccurrence(`${dueDate}T09:00`);
        return getNextOccurrence(repeat, current, toInstant(`${completionDate}T12:00`)).dueAt > current.dueAt;
      },
    ),
    { seed: 1 },
  );
});
