import { saveTestActivity, saveTestCustomer } from '@/test/builders/customers';
import { createTestDatabase, toInstant } from '@/test/testDatabase';

import { getSectionStartIndexes, listCustomers } from '../customerLists';

const NO_FILTER = { searchText: '', status: null };

let database;

beforeAll(async () => {
  database = await createTestDatabase();
  await saveTestCustomer(database, { name: '森商店', status: 'suspended' });
  const yamadaId = await saveTestCustomer(database, {
    name: '山田　太郎',
    kana: 'やまだ',
    phone: '045-000-0123',
    nextVisitDate: '2027-04-20',
  });
  const aobaId = await saveTestCustomer(database, {
    name: '青葉100%',
    kana: 'アオバ',
    address: '横浜市中区',
  });
  await saveTestCustomer(database, { name: 'Bay Deli', nextVisitDate: '2027-04-15' });
  await saveTestActivity(database, aobaId, { occurredAt: toInstant('2027-04-01T10:00') });
  await saveTestActivity(database, yamadaId, { occurredAt: toInstant('2027-04-02T10:00') });
});

async function listNames(filter, sort = 'kana') {
  const rows = await database.runRead((executor) =>
    listCustomers(executor, { ...NO_FILTER, ...filter }, sort, 10),
  );
  return rows.map((row) => row.name);
}

test.each([
  ['山田太郎', ['山田　太郎']],
  ['ﾔ', ['山田　太郎']],
  ['0450000', ['山田　太郎']],
  ['（０４５）０００', ['山田　太郎']],
  ['横濱', ['青葉100%']],
  ['%', ['青葉100%']],
  ['_', []],
  ['baydeli', ['Bay Deli']],
])('the query %s finds %j', async (searchText, expectedNames) => {
  expect(await listNames({ searchText })).toEqual(expectedNames);
});

test('filters by status', async () => {
  expect(await listNames({ status: 'suspended' })).toEqual(['森商店']);
});

test.each([
  ['kana', ['青葉100%', '山田　太郎', 'Bay Deli', '森商店']],
  ['lastVisit', ['山田　太郎', '青葉100%', 'Bay Deli', '森商店']],
  ['nextVisit', ['Bay Deli', '山田　太郎', '青葉100%', '森商店']],
])('sorts by %s with missing values last', async (sort, expectedNames) => {
  expect(await listNames({}, sort)).toEqual(expectedNames);
});

test('returns the row index at which each section starts', async () => {
  const startIndexes = await database.runRead((executor) => getSectionStartIndexes(executor, NO_FILTER));

  expect(startIndexes).toEqual({ あ: 0, や: 1, A: 2, '#': 3 });
});
