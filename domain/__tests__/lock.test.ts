import { shouldLockOnResume } from '../lock';

test.each([
  ['59.999 s', 59_999, 59_999, false],
  ['60 s', 60_000, 60_000, true],
  ['60 s of which the device slept 55 s', 60_000, 5000, true],
  ['10 minutes with the clock set back 9.5 minutes', 30_000, 600_000, true],
  ['5 s with the clock set back 1 minute', -55_000, 5000, true],
  ['5 s with a clock correction of 0.2 s', 4800, 5000, false],
])('shouldLockOnResume after %s', (_description, wallTime, monotonicTime, expected) => {
  expect(shouldLockOnResume({ wallTime: 0, monotonicTime: 0 }, { wallTime, monotonicTime })).toBe(expected);
});
