import { openMemorySqlConnection } from '@/dev/stand-ins/memorySqlConnection';
import { FaultInjectingSqlConnection } from '@/test/fakes/FaultInjectingSqlConnection';
import { createTestDatabase } from '@/test/testDatabase';

import { openDatabase } from '../Database';
import { insertRows } from '../insertRows';
import { reportComments } from '../schema';

async function insertComment(executor, date) {
  await executor.insert(reportComments).values({ date, comment: '' });
}

async function listDates(database) {
  const rows = await database.runRead((executor) => executor.select().from(reportComments));
  return rows.map((row) => row.date);
}

async function insertThenFail(executor) {
  await insertComment(executor, '2027-01-01');
  await new Promise((resolve) => setTimeout(resolve, 5));
  throw new Error('injected failure');
}

test('rolls back a transaction that fails after an await', async () => {
  const database = await createTestDatabase();

  await expect(database.runTransaction(insertThenFail)).rejects.toThrow('injected failure');

  expect(await listDates(database)).toEqual([]);
});

test('keeps a write that races a failing transaction', async () => {
  const database = await createTestDatabase();

  await Promise.allSettled([
    database.runTransaction(insertThenFail),
    database.runTransaction((executor) => insertComment(executor, '2027-02-02')),
  ]);

  expect(await listDates(database)).toEqual(['2027-02-02']);
});

test('a read never sees uncommitted rows', async () => {
  const database = await createTestDatabase();

  const [, read] = await Promise.allSettled([database.runTransaction(insertThenFail), listDates(database)]);

  expect(read.value).toEqual([]);
});

test('rolls back when the commit fails', async () => {
  const connection = new FaultInjectingSqlConnection(await openMemorySqlConnection());
  const database = await openDatabase(connection);
  connection.failingSqlPattern = /COMMIT/;

  await expect(
    database.runTransaction((executor) => insertComment(executor, '2027-01-01')),
  ).rejects.toThrow();

  expect(await listDates(database)).toEqual([]);
});

test('skips a read whose signal aborts while it is queued', async () => {
  const database = await createTestDatabase();
  const controller = new AbortController();
  const read = jest.fn();

  const operations = [listDates(database), database.runRead(read, controller.signal)];
  controller.abort();
  await Promise.allSettled(operations);

  expect(read).not.toHaveBeenCalled();
});

test('notifies subscribers of a commit but not of a rollback', async () => {
  const database = await createTestDatabase();
  const listener = jest.fn();
  database.subscribeToCommits(listener);

  await Promise.allSettled([
    database.runTransaction(insertThenFail),
    database.runTransaction((executor) => insertComment(executor, '2027-02-02')),
  ]);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('insertRows stores text that looks like SQL, JSON or a number unchanged, across chunks', async () => {
  const database = await createTestDatabase();
  const comments = ["'); DROP TABLE customers; --", '{"a":1}', 'null', '0012', '\\n\r\n😀'];
  const rows = Array.from({ length: 1201 }, (_, rowIndex) => ({
    date: String(rowIndex),
    comment: comments[rowIndex % comments.length],
  }));

  await database.runTransaction((executor) => insertRows(executor, reportComments, rows));

  expect(await database.runRead((executor) => executor.select().from(reportComments))).toEqual(rows);
});
