import { z } from 'zod';

export const MIN_PASSCODE_LENGTH = 4;
export const MAX_PASSCODE_LENGTH = 6;

const MAX_FAILURE_COUNT = 5;
const LOCKOUT_DURATION_MS = 30_000;
const BACKGROUND_TIMEOUT_MS = 60_000;
// Network time synchronization makes small corrections to the wall clock.
const CLOCK_TOLERANCE_MS = 1000;

/** The whole persistent state of the lock. The lock is enabled exactly when a record is stored. */
export const lockRecordSchema = z.object({
  salt: z.string(),
  passcodeHash: z.string(),
  passcodeLength: z.int().min(MIN_PASSCODE_LENGTH).max(MAX_PASSCODE_LENGTH),
  /** Wrong entries since the last authentication or lockout. */
  failureCount: z.int().min(0),
  /** In epoch milliseconds. Passcode entry is refused before this time. */
  lockoutEndTime: z.number(),
});

export type LockRecord = z.output<typeof lockRecordSchema>;

export interface ClockReading {
  wallTime: number;
  /** The user cannot change this clock, but it may stop while the device sleeps. */
  monotonicTime: number;
}

export function addFailure(record: LockRecord, currentTime: number): LockRecord {
  const failureCount = record.failureCount + 1;
  if (failureCount < MAX_FAILURE_COUNT) return { ...record, failureCount };
  return { ...record, failureCount: 0, lockoutEndTime: currentTime + LOCKOUT_DURATION_MS };
}

export function clearFailures(record: LockRecord): LockRecord {
  return { ...record, failureCount: 0, lockoutEndTime: 0 };
}

/** Keeps a clock that was set back from extending the lockout beyond its duration. */
export function clampLockout(record: LockRecord, currentTime: number): LockRecord {
  return { ...record, lockoutEndTime: Math.min(record.lockoutEndTime, currentTime + LOCKOUT_DURATION_MS) };
}

/** Returns whether the background timeout elapsed, or the wall clock was set back, between `start` and `end`. */
export function shouldLockOnResume(start: ClockReading, end: ClockReading): boolean {
  const wallDurationMs = end.wallTime - start.wallTime;
  const monotonicDurationMs = end.monotonicTime - start.monotonicTime;
  const isClockSetBack = wallDurationMs < monotonicDurationMs - CLOCK_TOLERANCE_MS;
  return wallDurationMs >= BACKGROUND_TIMEOUT_MS || isClockSetBack;
}
