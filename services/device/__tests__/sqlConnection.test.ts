import { openDatabaseAsync } from 'expo-sqlite';

import { openDeviceSqlConnection } from '../sqlConnection';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

function openConnectionWithStatement(statement) {
  openDatabaseAsync.mockResolvedValue({ prepareAsync: async () => statement });
  return openDeviceSqlConnection();
}

test('returns the raw rows and finalizes the statement', async () => {
  const statement = {
    executeForRawResultAsync: async (parameters) => ({ getAllAsync: async () => [parameters] }),
    finalizeAsync: jest.fn(async () => {}),
  };
  const connection = await openConnectionWithStatement(statement);

  expect(await connection.executeQuery('SELECT ?, ?', ['a', 1])).toEqual([['a', 1]]);
  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

test('keeps the original error when finalizeAsync also rejects', async () => {
  const connection = await openConnectionWithStatement({
    executeForRawResultAsync: () => Promise.reject(new Error('database or disk is full')),
    finalizeAsync: () => Promise.reject(new Error('finalize failed')),
  });

  await expect(connection.executeQuery('INSERT', [])).rejects.toThrow('database or disk is full');
});

test('does not share the native connection of an earlier startup', async () => {
  await openConnectionWithStatement({});

  expect(openDatabaseAsync).toHaveBeenLastCalledWith('meguri.db', { useNewConnection: true });
});
