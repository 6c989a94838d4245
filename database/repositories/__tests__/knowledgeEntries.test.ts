import { saveTestKnowledgeEntry } from '@/test/builders/library';
import { createTestDatabase } from '@/test/testDatabase';

import type { Database } from '../../Database';
import { listKnowledgeCategories, searchKnowledgeEntries } from '../knowledgeEntries';

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

async function searchTitles(searchText: string) {
  const rows = await database.runRead((executor) =>
    searchKnowledgeEntries(executor, { searchText, category: null }, 50),
  );
  return rows.map((row) => row.title);
}

test.each(['こーひー', '４０', '%'])('searchKnowledgeEntries matches %s', async (searchText) => {
  await saveTestKnowledgeEntry(database, { title: 'コーヒー', body: '40%引き' });
  await saveTestKnowledgeEntry(database, { title: '紅茶', body: '定価' });

  expect(await searchTitles(searchText)).toEqual(['コーヒー']);
});

test('a match does not span the title and the body', async () => {
  await saveTestKnowledgeEntry(database, { title: '紅茶', body: '定価' });

  expect(await searchTitles('茶定')).toEqual([]);
});

test('an edited entry moves to the top', async () => {
  const id = await saveTestKnowledgeEntry(database, { title: 'A' }, '2027-04-01T09:00');
  await saveTestKnowledgeEntry(database, { title: 'B' }, '2027-04-02T09:00');

  await saveTestKnowledgeEntry(database, { id, title: 'A2' }, '2027-04-03T09:00');

  expect(await searchTitles('')).toEqual(['A2', 'B']);
});

test('listKnowledgeCategories returns the non-empty categories, most used first', async () => {
  for (const category of ['FAQ', '商品情報', '', '商品情報']) {
    await saveTestKnowledgeEntry(database, { category });
  }

  expect(await database.runRead(listKnowledgeCategories)).toEqual(['商品情報', 'FAQ']);
});
