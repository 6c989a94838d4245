import { screen } from '@testing-library/react-native';

import { saveTaskCategory } from '@/database/repositories/taskCategories';
import { saveTestCustomer } from '@/test/builders/customers';
import { saveTestOrder } from '@/test/builders/orders';
import { saveTestTask } from '@/test/builders/tasks';
import { navigateBack, openTab, pressButton, pressControl } from '@/test/screenActions';
import { createTestApp } from '@/test/testApp';
import { runWrite } from '@/test/testDatabase';

beforeEach(async () => {
  const app = await createTestApp();
  await saveTestOrder(app.database, await saveTestCustomer(app.database));
  await saveTestTask(app.database, { title: 'File expenses' });
  await runWrite(app.database, saveTaskCategory, { name: 'Quotes' });
  await app.launch();
});

test.each([
  ['Orders', /Filter by customer/, 'ゆずぽん酢'],
  ['Tasks', 'Customer', 'File expenses'],
])('the %s tab drops the filter of a deleted customer', async (tabName, filterName, expectedText) => {
  await openTab(tabName);
  await pressButton(filterName);
  await pressControl('checkbox', /田中青果/);

  await openTab('Customers');
  for (const name of [/^田中青果/, 'Delete customer', 'Delete']) await pressButton(name);
  await openTab(tabName);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the Tasks tab drops the filter of a deleted category', async () => {
  await openTab('Tasks');
  await pressButton('Category');
  await pressControl('radio', 'Quotes');

  await openTab('Dashboard');
  for (const name of ['Settings', /^Categories/, /^Quotes/, 'Delete category', 'Delete']) {
    await pressButton(name);
  }
  await navigateBack();
  await navigateBack();
  await openTab('Tasks');

  expect(screen.getByText('File expenses')).toBeOnTheScreen();
});
