import { screen } from '@testing-library/react-native';

import { saveTestCustomer } from '../builders/customers';
import { saveTestOrder } from '../builders/orders';
import { enterText, pressButton } from '../screenActions';
import { createTestApp } from '../testApp';

test('net sales of 45,000 against a target of 100,000 show 45.0%', async () => {
  const app = await createTestApp();
  await saveTestOrder(app.database, await saveTestCustomer(app.database), { lines: [{ unitPrice: 45_000 }] });
  await app.launch();

  await pressButton('Progress');
  await pressButton('Set target');
  await enterText('Target', '100,000');
  await pressButton('Save');

  expect(screen.getByText('45.0%')).toBeOnTheScreen();
});
