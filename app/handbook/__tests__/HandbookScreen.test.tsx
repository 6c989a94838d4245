import { screen } from '@testing-library/react-native';

import { deleteCustomer } from '@/database/repositories/customers';
import { saveTestCustomer } from '@/test/builders/customers';
import { insertTestDocument, saveTestDocument } from '@/test/builders/library';
import { enterText, pressButton, pressControl } from '@/test/screenActions';
import { createTestApp, type TestApp } from '@/test/testApp';
import { runWrite } from '@/test/testDatabase';

let app: TestApp;

beforeEach(async () => {
  app = await createTestApp();
});

async function openHandbook() {
  await app.launch();
  await pressButton('Handbook');
}

test('shows the empty state', async () => {
  await openHandbook();

  expect(screen.getByText(/Keep business cards/)).toBeOnTheScreen();
  expect(screen.getByText('0 / 10')).toBeOnTheScreen();
});

test('marks the document of a deleted customer', async () => {
  const customerId = await saveTestCustomer(app.database);
  await saveTestDocument(app, { customerId });
  await runWrite(app.database, deleteCustomer, customerId);

  await openHandbook();

  expect(screen.getByText('Business card · Deleted customer')).toBeOnTheScreen();
});

test('marks a document whose file is missing', async () => {
  await insertTestDocument(app.database);

  await openHandbook();

  expect(screen.getByText('File missing')).toBeOnTheScreen();
});

describe('filters', () => {
  beforeEach(async () => {
    await saveTestDocument(app, { title: '店長の名刺', category: 'card' });
    await saveTestDocument(app, { title: '夏ギフト', category: 'quote' });
    await openHandbook();
  });

  test('filters by category chip', async () => {
    await pressControl('radio', 'Quote');

    expect(screen.getByText('夏ギフト')).toBeOnTheScreen();
    expect(screen.queryByText('店長の名刺')).toBeNull();
  });

  test('searches the category label in the display language', async () => {
    await enterText('Title, customer or category', 'business');

    expect(screen.getByText('店長の名刺')).toBeOnTheScreen();
    expect(screen.queryByText('夏ギフト')).toBeNull();
  });

  test('counts every document while filtered', async () => {
    await pressControl('radio', 'Quote');

    expect(screen.getByText('2 / 10')).toBeOnTheScreen();
  });

  test('clears a filter without a match', async () => {
    await pressControl('radio', 'Photo');

    await pressButton('Clear filters');

    expect(screen.getByText('夏ギフト')).toBeOnTheScreen();
  });
});
