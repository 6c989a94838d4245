import { saveTestActivity, saveTestCustomer } from '@/test/builders/customers';
import { insertTestDocument, saveTestKnowledgeEntry } from '@/test/builders/library';
import { saveTestOrder } from '@/test/builders/orders';
import { saveTestTask } from '@/test/builders/tasks';
import { createTestDatabase, runWrite, toInstant } from '@/test/testDatabase';
import { listDates } from '@/utils/calendarDays';

import type { Database } from '../../Database';
import { searchCustomers } from '../customerSearch';
import { saveCustomField } from '../customFields';
import { SEARCH_GROUPS, searchAllGroups } from '../globalSearch';
import { setTaskArchived } from '../tasks';

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

function findResults(searchText: string) {
  return database.runRead((executor) =>
    searchAllGroups(executor, { searchText, getCategoryLabel: (category) => category }),
  );
}

function findCustomers(searchText: string) {
  return database.runRead((executor) => searchCustomers(executor, searchText, 10));
}

describe('with 髙原　コーヒー in every group', () => {
  beforeEach(async () => {
    const text = '髙原　コーヒー';
    const customerId = await saveTestCustomer(database, { notes: text });
    await saveTestActivity(database, customerId, { content: text });
    await saveTestOrder(database, customerId, { lines: [{ productName: text }] });
    await saveTestTask(database, { title: text });
    await insertTestDocument(database, { title: text });
    await saveTestKnowledgeEntry(database, { body: text });
  });

  test.each(['こーひー', 'ｺｰﾋｰ', '高原コ', '高'])('%s matches in every group', async (searchText) => {
    expect((await findResults(searchText)).map(({ group }) => group)).toEqual(SEARCH_GROUPS);
  });

  test.each(['%', '_'])('%s is literal', async (searchText) => {
    expect(await findResults(searchText)).toEqual([]);
  });
});

test.each([
  ['青果', 'name', '青果'],
  ['ﾀﾅｶ', 'kana', 'ﾀﾅｶ'],
  ['本町', 'address', '本町'],
  ['裏口', 'notes', '裏口'],
  ['００００１', 'phone', '000-01'],
  ['+8145', 'phone', '+81-45'],
])('%s matches the %s of a customer', async (searchText, field, matchedText) => {
  await saveTestCustomer(database, {
    kana: 'たなかせいか',
    address: '中区本町',
    notes: '納品は裏口から',
    phone: '+81-45-000-0123',
  });

  expect(await findCustomers(searchText)).toMatchObject([{ match: { field, matchedText } }]);
});

test('a customer with two matching custom values is returned once, with the first', async () => {
  const firstFieldId = await runWrite(database, saveCustomField, { label: '担当者', type: 'text' });
  const secondFieldId = await runWrite(database, saveCustomField, { label: '決裁者', type: 'text' });
  await saveTestCustomer(database, { customValues: { [secondFieldId]: '店長', [firstFieldId]: '副店長' } });

  expect(await findCustomers('店長')).toMatchObject([
    { customLabel: '担当者', match: { field: 'customValue', value: '副店長' } },
  ]);
});

test('a match of the name precedes a match of the address', async () => {
  await saveTestCustomer(database, { name: '青葉ベーカリー', kana: 'あおば', address: '横浜市' });
  await saveTestCustomer(database, { name: '横浜フーズ', kana: 'よこはま' });

  expect((await findCustomers('横浜')).map(({ name }) => name)).toEqual(['横浜フーズ', '青葉ベーカリー']);
});

test("a record that matches by its customer's kana highlights the customer's name", async () => {
  const customerId = await saveTestCustomer(database, { kana: 'たなかせいか' });
  await saveTestActivity(database, customerId);
  await saveTestTask(database, { customerId });
  await insertTestDocument(database, { customerId });

  expect(await findResults('たなか')).toMatchObject([
    { group: 'customers', matchedText: 'たなか' },
    { group: 'activities', matchedText: '田中青果' },
    { group: 'tasks', matchedText: '田中青果' },
    { group: 'documents', matchedText: '田中青果' },
  ]);
});

test('an open task precedes an archived one', async () => {
  const archivedId = await saveTestTask(database, { done: true, completedAt: toInstant('2027-04-01T09:00') });
  await runWrite(database, setTaskArchived, { id: archivedId, archived: true });
  const openId = await saveTestTask(database);

  expect((await findResults('send')).map(({ record }) => record.id)).toEqual([openId, archivedId]);
});

test('an order that matches by product code shows the code', async () => {
  await saveTestOrder(database, null);

  expect(await findResults('ａ－０１')).toMatchObject([{ record: { productLabel: 'A-01 ゆずぽん酢' } }]);
});

describe('with more than 100 orders', () => {
  beforeEach(async () => {
    await saveTestOrder(database, null, { date: '2026-12-31', lines: [{ productName: '米酢' }] });
    for (const date of listDates('2027-01-01', '2027-04-14')) await saveTestOrder(database, null, { date });
  });

  test('a product of only the oldest order is found', async () => {
    expect(await findResults('米酢')).toMatchObject([{ record: { date: '2026-12-31' } }]);
  });

  test('a common product gives the newest orders', async () => {
    const expectedDates = ['2027-04-14', '2027-04-13', '2027-04-12', '2027-04-11'];

    expect(await findResults('ゆず')).toMatchObject(expectedDates.map((date) => ({ record: { date } })));
  });
});
