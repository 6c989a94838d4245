import { randomUUID } from 'node:crypto';

import { createFakeLockServices } from '@/test/fakes/lockServices';

import { createLockRecord } from '../passcode';

const services = { ...createFakeLockServices(), generateId: randomUUID };

test('salts the hash, so equal passcodes have different hashes', async () => {
  const firstRecord = await createLockRecord(services, '2580');
  const secondRecord = await createLockRecord(services, '2580');

  expect(firstRecord.passcodeHash).not.toBe(secondRecord.passcodeHash);
});

test('does not store the passcode', async () => {
  const record = await createLockRecord({ ...services, generateId: () => 'salt' }, '258025');

  expect(JSON.stringify(record)).not.toContain('258025');
});

test.each(['123', '1234567'])('rejects the passcode %s for its length', async (passcode) => {
  await expect(createLockRecord(services, passcode)).rejects.toThrow('passcodeLength');
});
