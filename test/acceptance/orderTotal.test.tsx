import { screen } from '@testing-library/react-native';

import { saveTestCustomer } from '../builders/customers';
import { addNewProductLine, startOrder } from '../orderActions';
import { enterText, navigateBack, openTab, pressButton, pressControl } from '../screenActions';
import { createTestApp } from '../testApp';

test('3 × 1,200 totals 3,600, and a return of 1,200 leaves net sales of 2,400', async () => {
  const app = await createTestApp();
  await saveTestCustomer(app.database);
  await app.launch();

  await startOrder();
  await addNewProductLine('A-01', '1,200');
  await enterText('Quantity of A-01', '3');
  await pressButton('Save');
  expect(screen.getByRole('heading', { name: '¥3,600' })).toBeOnTheScreen();
  await navigateBack();

  await startOrder();
  await pressControl('radio', 'Return');
  await pressButton('Add A-01');
  await pressButton('Save');
  await navigateBack();
  await openTab('Dashboard');

  expect(screen.getByText('¥2,400')).toBeOnTheScreen();
  expect(screen.getByText('1 order · 1 return')).toBeOnTheScreen();
});
