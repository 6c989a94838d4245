import { saveTestActivity, saveTestCustomer } from '@/test/builders/customers';
import { createTestDatabase, toInstant } from '@/test/testDatabase';

import { getFollowUpOverview, listCustomersNeedingAction } from '../followUps';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

async function saveCalledCustomer(customer, localTime) {
  await saveTestActivity(database, await saveTestCustomer(database, customer), {
    type: 'call',
    occurredAt: toInstant(localTime),
  });
}

async function listNamesNeedingAction(today) {
  const rows = await database.runRead((executor) => listCustomersNeedingAction(executor, today, 30, 10));
  return rows.map((row) => row.name);
}

test('follow-ups are the customers planned for today or earlier, oldest plan first', async () => {
  await saveTestCustomer(database, { name: 'today', nextVisitDate: '2027-04-14' });
  await saveTestCustomer(database, { name: 'overdue', nextVisitDate: '2027-04-12' });
  await saveTestCustomer(database, { name: 'tomorrow', nextVisitDate: '2027-04-15' });

  const { followUps } = await database.runRead((executor) => getFollowUpOverview(executor, '2027-04-14', 30));

  expect(followUps.customers.map((customer) => customer.name)).toEqual(['overdue', 'today']);
});

test.each([
  ['2027-03-01T00:00', '2027-03-30', []],
  ['2027-03-01T23:59', '2027-03-31', ['田中青果']],
])(
  'with an activity at %s, the customers needing action on %s are %j',
  async (localTime, today, expectedNames) => {
    await saveCalledCustomer({ name: '田中青果' }, localTime);

    expect(await listNamesNeedingAction(today)).toEqual(expectedNames);
  },
);

test('orders by oldest activity, then no activity, then suspended', async () => {
  await saveCalledCustomer({ name: 'suspended', status: 'suspended' }, '2026-01-01T10:00');
  await saveTestCustomer(database, { name: 'no activity' });
  await saveCalledCustomer({ name: 'february' }, '2027-02-01T10:00');
  await saveCalledCustomer({ name: 'january' }, '2027-01-01T10:00');

  expect(await listNamesNeedingAction('2027-04-14')).toEqual([
    'january',
    'february',
    'no activity',
    'suspended',
  ]);
});
