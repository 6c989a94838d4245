import { screen } from '@testing-library/react-native';

import { saveTestCustomer } from '../builders/customers';
import { addNewProductLine, startOrder } from '../orderActions';
import { navigateBack, pressButton, pressControl } from '../screenActions';
import { createTestApp } from '../testApp';

test('a saved A-01 line has an "unregistered" badge and appears under the Unregistered filter', async () => {
  const app = await createTestApp();
  await saveTestCustomer(app.database);
  await app.launch();

  await startOrder();
  await addNewProductLine('A-01', '1200');
  await pressButton('Save');
  expect(screen.getByText('A-01 · ¥1,200 × 1')).toBeOnTheScreen();
  expect(screen.getByText('unregistered')).toBeOnTheScreen();

  await navigateBack();
  await pressButton('Product master');
  await pressControl('radio', 'Unregistered 1');
  expect(screen.getByRole('button', { name: 'Add to master, A-01' })).toBeOnTheScreen();
});
