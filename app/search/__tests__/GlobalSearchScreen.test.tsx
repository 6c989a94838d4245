import { screen } from '@testing-library/react-native';

import { LIGHT_COLORS } from '@/constants/tokens';
import { saveCustomField } from '@/database/repositories/customFields';
import { saveTestActivity, saveTestCustomer } from '@/test/builders/customers';
import { saveTestDocument, saveTestKnowledgeEntry } from '@/test/builders/library';
import { saveTestOrder } from '@/test/builders/orders';
import { saveTestTask } from '@/test/builders/tasks';
import { enterText, flushUpdates, pressButton, pressControl } from '@/test/screenActions';
import { createTestApp, type TestApp } from '@/test/testApp';
import { runWrite } from '@/test/testDatabase';

const SEARCH_LABEL = 'Search everything';
const HIGHLIGHT_STYLE = { backgroundColor: LIGHT_COLORS.warningBackground };

let app: TestApp;

beforeEach(async () => {
  app = await createTestApp();
});

async function openSearch(searchText: string) {
  await app.launch();
  await pressButton('Search');
  await enterText(SEARCH_LABEL, searchText);
}

test('highlights the match in each of the six groups', async () => {
  const customerId = await saveTestCustomer(app.database, { notes: 'Likes Yuzu' });
  await saveTestActivity(app.database, customerId, { content: 'Yuzu tasting' });
  await saveTestOrder(app.database, customerId, { lines: [{ productName: 'Yuzu ponzu' }] });
  await saveTestTask(app.database, { title: 'Bring Yuzu samples' });
  await saveTestDocument(app, { title: 'Yuzu price list' });
  await saveTestKnowledgeEntry(app.database, { title: 'Yuzu season' });

  await openSearch('ｙｕｚｕ');

  const matches = screen.getAllByText('Yuzu');
  expect(matches).toHaveLength(6);
  matches.forEach((match) => expect(match).toHaveStyle(HIGHLIGHT_STYLE));
});

test('shows the custom value by which a customer matched', async () => {
  const fieldId = await runWrite(app.database, saveCustomField, { label: 'Contact', type: 'text' });
  await saveTestCustomer(app.database, { customValues: { [fieldId]: 'Ms Sato' } });

  await openSearch('sato');

  expect(screen.getByText('Contact: Ms Sato')).toBeOnTheScreen();
});

test('a document result opens the document', async () => {
  await saveTestDocument(app, { title: 'Price list' });
  await openSearch('price');

  await pressButton(/Price list/);

  expect(screen.getByRole('button', { name: 'Share' })).toBeOnTheScreen();
});

test('"See all" expands a group from three matches to all of them', async () => {
  for (const letter of 'ABCDEF') await saveTestCustomer(app.database, { name: `Shop ${letter}` });
  await openSearch('shop');
  expect(screen.getAllByText('Shop')).toHaveLength(3);

  await pressButton('See all, Customers');

  expect(screen.getAllByText('Shop')).toHaveLength(6);
});

test('a group without a match offers the other groups', async () => {
  await saveTestCustomer(app.database);
  await openSearch('田中');
  await pressControl('radio', 'Tasks');

  await pressButton('Clear filters');

  expect(screen.getByText('田中青果')).toBeOnTheScreen();
});

test('whitespace shows the prompt instead of every record', async () => {
  await saveTestCustomer(app.database);

  await openSearch('　');

  expect(screen.getByText(/^Find a customer/)).toBeOnTheScreen();
});

test('a failed search can be retried', async () => {
  await saveTestCustomer(app.database);
  app.connection.failingSqlPattern = /custom_matches/;
  await openSearch('田中');
  app.connection.failingSqlPattern = null;

  await pressButton('Try again');

  expect(screen.getByText('田中青果')).toBeOnTheScreen();
});

describe('typing while a query is blocked', () => {
  const TYPED_TEXTS = ['ta', 'tan', 'tana', 'tanak', 'tanaka'];
  let boundParameters: unknown[];
  let unblockQueries: () => void;

  beforeEach(async () => {
    await saveTestCustomer(app.database, { name: 'Tanaka' });
    await saveTestCustomer(app.database, { name: 'Toyota' });
    await openSearch('t');

    const unblocked = new Promise<void>((resolve) => (unblockQueries = resolve));
    const executeQuery = app.connection.executeQuery.bind(app.connection);
    boundParameters = [];
    jest.spyOn(app.connection, 'executeQuery').mockImplementation(async (sql, parameters) => {
      boundParameters.push(...parameters);
      await unblocked;
      return executeQuery(sql, parameters);
    });
    for (const text of TYPED_TEXTS) await enterText(SEARCH_LABEL, text);
  });

  test('updates the input and keeps the previous results', () => {
    expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('tanaka');
    expect(screen.getByText('Toyota')).toBeOnTheScreen();
  });

  test('does not delay clearing the input', async () => {
    await pressButton('Clear search');

    expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('');
    expect(screen.getByText(/^Find a customer/)).toBeOnTheScreen();
  });

  test('skips every query between the running one and the latest', async () => {
    unblockQueries();
    await flushUpdates();

    expect(TYPED_TEXTS.filter((text) => boundParameters.includes(text))).toEqual(['ta', 'tanaka']);
  });

  test('ends with the results of the latest text', async () => {
    unblockQueries();
    await flushUpdates();

    expect(screen.getByText('Tanaka')).toHaveStyle(HIGHLIGHT_STYLE);
    expect(screen.queryByText('Toyota')).not.toBeOnTheScreen();
  });
});
