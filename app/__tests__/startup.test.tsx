import { screen } from '@testing-library/react-native';

import { saveTestCustomer } from '@/test/builders/customers';
import { pressButton } from '@/test/screenActions';
import { createTestApp } from '@/test/testApp';

test('a database that fails to open keeps its data and opens on retry', async () => {
  const app = await createTestApp();
  await saveTestCustomer(app.database);
  app.connection.failingSqlPattern = /PRAGMA/;
  await app.launch();
  app.connection.failingSqlPattern = null;

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: 'Customers, 1' })).toBeOnTheScreen();
});

test('a database from a newer release asks for an update', async () => {
  const app = await createTestApp();
  await app.connection.executeScript('PRAGMA user_version = 999');

  await app.launch();

  expect(screen.getByText(/saved by a newer version/)).toBeOnTheScreen();
});

test('follows the device language', async () => {
  const app = await createTestApp({ languageCode: 'ja' });

  await app.launch();

  expect(screen.getByRole('button', { name: '最初の顧客を追加' })).toBeOnTheScreen();
});
