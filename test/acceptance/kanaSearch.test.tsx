import { screen } from '@testing-library/react-native';

import { saveTestCustomer } from '../builders/customers';
import { enterText, openTab } from '../screenActions';
import { createTestApp } from '../testApp';

test('searching タナカ lists the customer with kana たなか', async () => {
  const app = await createTestApp();
  await saveTestCustomer(app.database, { name: '田中青果', kana: 'たなか' });
  await saveTestCustomer(app.database, { name: '鈴木精肉店', kana: 'すずき' });
  await app.launch();

  await openTab('Customers');
  await enterText('Search name, kana or phone', 'タナカ');

  expect(screen.getByText('田中青果')).toBeOnTheScreen();
  expect(screen.queryByText('鈴木精肉店')).not.toBeOnTheScreen();
});
