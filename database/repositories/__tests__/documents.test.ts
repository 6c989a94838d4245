import { handbook } from '@/i18n/ja/handbook';
import { saveTestCustomer } from '@/test/builders/customers';
import { insertTestDocument } from '@/test/builders/library';
import { createTestDatabase, runWrite } from '@/test/testDatabase';

import type { Database } from '../../Database';
import { deleteCustomer } from '../customers';
import { findDocument, searchDocuments, updateDocument } from '../documents';

let database: Database;
let customerId: string;
let documentId: string;

beforeEach(async () => {
  database = await createTestDatabase();
  customerId = await saveTestCustomer(database, { name: '田中青果', kana: 'たなかせいか' });
  documentId = await insertTestDocument(database, { title: '夏ギフト', category: 'quote', customerId });
  await insertTestDocument(database, { title: '売り場', category: 'photo' });
});

async function searchTitles(searchText: string, category = null) {
  const rows = await database.runRead((executor) =>
    searchDocuments(executor, { searchText, category }, (value) => handbook.categories[value]),
  );
  return rows.map((row) => row.title);
}

async function editDocument(changes) {
  await runWrite(database, updateDocument, {
    id: documentId,
    title: '夏ギフト',
    category: 'quote',
    customerId: null,
    ...changes,
  });
  return database.runRead((executor) => findDocument(executor, documentId));
}

test.each(['ぎふと', '田中', 'ﾀﾅｶ', '見積'])('searchDocuments matches %s', async (searchText) => {
  expect(await searchTitles(searchText)).toEqual(['夏ギフト']);
});

test('a blank search includes documents without a customer', async () => {
  expect(await searchTitles(' ')).toContain('売り場');
});

test('the search and the category filter must both match', async () => {
  expect(await searchTitles('田中', 'photo')).toEqual([]);
});

test('an edited title is searchable', async () => {
  await editDocument({ title: '冬ギフト' });

  expect(await searchTitles('冬')).toEqual(['冬ギフト']);
});

test('insertDocument rejects an 11th document', async () => {
  for (let documentCount = 2; documentCount < 10; documentCount += 1) await insertTestDocument(database);

  await expect(insertTestDocument(database)).rejects.toThrow('maximum of 10');
});

test('an edit keeps the deleted-customer flag', async () => {
  await runWrite(database, deleteCustomer, customerId);

  expect(await editDocument({ title: '冬ギフト' })).toMatchObject({ isCustomerDeleted: true });
});

test('linking another customer clears the deleted-customer flag', async () => {
  await runWrite(database, deleteCustomer, customerId);

  const document = await editDocument({ customerId: await saveTestCustomer(database) });

  expect(document).toMatchObject({ isCustomerDeleted: false });
});
