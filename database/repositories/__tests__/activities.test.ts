import { saveTestActivity, saveTestCustomer } from '@/test/builders/customers';
import { createTestDatabase, runWrite, toInstant } from '@/test/testDatabase';

import { deleteActivity } from '../activities';
import { searchActivities } from '../activityLists';
import { findCustomer, patchCustomer } from '../customers';

const APRIL_1 = toInstant('2027-04-01T10:00');
const APRIL_10 = toInstant('2027-04-10T00:30');

let database;
let customerId;

beforeEach(async () => {
  database = await createTestDatabase();
  customerId = await saveTestCustomer(database, { kana: 'たなか', nextVisitDate: '2027-04-10' });
});

function readCustomer() {
  return database.runRead((executor) => findCustomer(executor, customerId));
}

describe('a plan for April 10', () => {
  test.each([
    [
      'is overwritten by an activity with a next date',
      { type: 'call', nextVisitDate: '2027-04-14' },
      '2027-04-14',
    ],
    ['is cleared by a visit on that date', { occurredAt: APRIL_10 }, null],
    ['is kept by an earlier visit', { occurredAt: APRIL_1 }, '2027-04-10'],
    ['is kept by a call on that date', { type: 'call', occurredAt: APRIL_10 }, '2027-04-10'],
  ])('%s', async (_description, activity, expectedDate) => {
    await saveTestActivity(database, customerId, activity);

    expect((await readCustomer()).nextVisitDate).toBe(expectedDate);
  });
});

describe('editing an activity', () => {
  test('keeps a later plan when its next date is unchanged', async () => {
    const id = await saveTestActivity(database, customerId, { nextVisitDate: '2027-04-21' });
    await runWrite(database, patchCustomer, { id: customerId, nextVisitDate: '2027-05-01' });

    await saveTestActivity(database, customerId, { id, content: '追記', nextVisitDate: '2027-04-21' });

    expect((await readCustomer()).nextVisitDate).toBe('2027-05-01');
  });

  test('overwrites the plan when its next date changes', async () => {
    const id = await saveTestActivity(database, customerId, { nextVisitDate: '2027-04-21' });

    await saveTestActivity(database, customerId, { id, nextVisitDate: '2027-04-28' });

    expect((await readCustomer()).nextVisitDate).toBe('2027-04-28');
  });
});

describe('the last visit', () => {
  let latestId;

  beforeEach(async () => {
    latestId = await saveTestActivity(database, customerId, { occurredAt: APRIL_10 });
    await saveTestActivity(database, customerId, { occurredAt: APRIL_1 });
  });

  test('is the latest visit, whatever the order of entry', async () => {
    expect((await readCustomer()).lastVisitAt).toBe(APRIL_10);
  });

  test('follows a deletion', async () => {
    await runWrite(database, deleteActivity, latestId);

    expect((await readCustomer()).lastVisitAt).toBe(APRIL_1);
  });

  test('follows a change of type', async () => {
    await saveTestActivity(database, customerId, { id: latestId, type: 'call', occurredAt: APRIL_10 });

    expect((await readCustomer()).lastVisitAt).toBe(APRIL_1);
  });

  test('follows a move to another customer', async () => {
    await saveTestActivity(database, await saveTestCustomer(database), {
      id: latestId,
      occurredAt: APRIL_10,
    });

    expect((await readCustomer()).lastVisitAt).toBe(APRIL_1);
  });
});

describe('searchActivities', () => {
  test.each([
    ['さんぷる', ['サンプルを持参']],
    ['タナカ', ['10%引き', 'サンプルを持参']],
    ['%', ['10%引き']],
    ['_', []],
  ])('the query %s finds %j, newest first', async (searchText, expectedContents) => {
    await saveTestActivity(database, customerId, { occurredAt: APRIL_1, content: 'サンプルを持参' });
    await saveTestActivity(database, customerId, { occurredAt: APRIL_10, content: '10%引き' });

    const results = await database.runRead((executor) => searchActivities(executor, searchText, 10));

    expect(results.map((activity) => activity.content)).toEqual(expectedContents);
  });
});
