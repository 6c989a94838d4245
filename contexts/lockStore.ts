import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import {
  addFailure,
  clampLockout,
  clearFailures,
  shouldLockOnResume,
  type ClockReading,
  type LockRecord,
} from '@/domain/lock';
import type { AppServices } from '@/services/AppServices';
import { deleteLockRecord, writeLockRecord } from '@/services/lock/lockStorage';
import { createLockRecord, matchesPasscode } from '@/services/lock/passcode';

export interface LockState {
  /** Null while the lock is disabled. */
  record: LockRecord | null;
  needsAuthentication: boolean;
  /** The number of resumes that required authentication. */
  timeoutCount: number;
  /** Null while the app is in the foreground. */
  backgroundStart: ClockReading | null;
  enterBackground(): void;
  enterForeground(): void;
  /** Unlocks and returns true if `passcode` is correct and no lockout is in effect. */
  submitPasscode(passcode: string): Promise<boolean>;
  completeAuthentication(): Promise<void>;
  /** Enables the lock or replaces its passcode. If storing fails, it rejects and the lock is unchanged. */
  savePasscode(passcode: string): Promise<void>;
  disableLock(): Promise<void>;
}

function readClocks(): ClockReading {
  return { wallTime: Date.now(), monotonicTime: performance.now() };
}

export function createLockStore(
  services: AppServices,
  initialRecord: LockRecord | null,
): StoreApi<LockState> {
  const { secureStore } = services;
  const writeMutex = new Mutex();

  return createStore((setState, getState) => {
    // A full disk must neither keep the owner out nor stop the count, so the state changes before the write.
    async function updateFailures(record: LockRecord): Promise<void> {
      setState({ record });
      await writeMutex
        .runExclusive(() => writeLockRecord(secureStore, record))
        .catch((error: unknown) => console.warn('Storing failureCount failed', error));
    }

    return {
      record: initialRecord && clampLockout(initialRecord, Date.now()),
      needsAuthentication: initialRecord !== null,
      timeoutCount: 0,
      backgroundStart: null,

      enterBackground() {
        setState({ backgroundStart: getState().backgroundStart ?? readClocks() });
      },
      enterForeground() {
        const { record, backgroundStart, timeoutCount } = getState();
        if (record && backgroundStart && shouldLockOnResume(backgroundStart, readClocks())) {
          setState({
            record: clampLockout(record, Date.now()),
            needsAuthentication: true,
            timeoutCount: timeoutCount + 1,
          });
        }
        setState({ backgroundStart: null });
      },
      async submitPasscode(passcode) {
        const { record, completeAuthentication } = getState();
        if (record === null || Date.now() < record.lockoutEndTime) return false;
        const isCorrect = await matchesPasscode(services, record, passcode);
        if (isCorrect) await completeAuthentication();
        else await updateFailures(addFailure(record, Date.now()));
        return isCorrect;
      },
      async completeAuthentication() {
        const { record } = getState();
        if (record) await updateFailures(clearFailures(record));
        setState({ needsAuthentication: false });
      },
      async savePasscode(passcode) {
        const record = await createLockRecord(services, passcode);
        await writeMutex.runExclusive(() => writeLockRecord(secureStore, record));
        setState({ record });
      },
      async disableLock() {
        await writeMutex.runExclusive(() => deleteLockRecord(secureStore));
        setState({ record: null, needsAuthentication: false });
      },
    };
  });
}
