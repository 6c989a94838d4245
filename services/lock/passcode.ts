import { lockRecordSchema, type LockRecord } from '@/domain/lock';

import type { AppServices } from '../AppServices';

type PasscodeServices = Pick<AppServices, 'hashText' | 'generateId'>;

function hashPasscode(services: PasscodeServices, salt: string, passcode: string): Promise<string> {
  return services.hashText(`${salt}:${passcode}`);
}

export async function createLockRecord(services: PasscodeServices, passcode: string): Promise<LockRecord> {
  const salt = services.generateId();
  return lockRecordSchema.parse({
    salt,
    passcodeHash: await hashPasscode(services, salt, passcode),
    passcodeLength: passcode.length,
    failureCount: 0,
    lockoutEndTime: 0,
  });
}

export async function matchesPasscode(
  services: PasscodeServices,
  record: LockRecord,
  passcode: string,
): Promise<boolean> {
  return (await hashPasscode(services, record.salt, passcode)) === record.passcodeHash;
}
