import { writeLockRecord } from '@/services/lock/lockStorage';
import { createLockRecord } from '@/services/lock/passcode';

import { advanceTime, pressButton } from '../screenActions';
import type { TestApp } from '../testApp';

export const TEST_PASSCODE = '2580';

/** Stores a lock record. Call it before `app.launch()`, which then shows the lock screen. */
export async function enableTestLock({ services }: TestApp, passcode = TEST_PASSCODE): Promise<void> {
  await writeLockRecord(services.secureStore, await createLockRecord(services, passcode));
}

export async function enterPasscode(passcode: string): Promise<void> {
  for (const digit of passcode) await pressButton(digit);
}

export function unlockApp(): Promise<void> {
  return enterPasscode(TEST_PASSCODE);
}

/** Moves the app to the background and resumes it exactly `durationMs` later. */
export async function suspendApp(app: TestApp, durationMs: number): Promise<void> {
  const resumeTime = Date.now() + durationMs;
  await app.changeAppState('background');
  await advanceTime(resumeTime - Date.now());
  await app.changeAppState('active');
}
