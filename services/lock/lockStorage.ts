import { lockRecordSchema, type LockRecord } from '@/domain/lock';

import type { SecureStore } from './LockServices';

const LOCK_RECORD_KEY = 'lock';

/** Returns null when the lock is disabled. An unreadable record rejects, so it never disables the lock. */
export async function readLockRecord(secureStore: SecureStore): Promise<LockRecord | null> {
  const json = await secureStore.getItem(LOCK_RECORD_KEY);
  return json === null ? null : lockRecordSchema.parse(JSON.parse(json));
}

export function writeLockRecord(secureStore: SecureStore, record: LockRecord): Promise<void> {
  return secureStore.setItem(LOCK_RECORD_KEY, JSON.stringify(record));
}

export function deleteLockRecord(secureStore: SecureStore): Promise<void> {
  return secureStore.removeItem(LOCK_RECORD_KEY);
}
