import { screen } from '@testing-library/react-native';

import { createTestApp } from '../testApp';

test('a fresh install shows zero counts and "Add your first customer"', async () => {
  const app = await createTestApp();

  await app.launch();

  for (const label of ['Customers', 'Ongoing', 'Prospect', 'Suspended']) {
    expect(screen.getByRole('button', { name: `${label}, 0` })).toBeOnTheScreen();
  }
  expect(screen.getByRole('button', { name: 'Add your first customer' })).toBeOnTheScreen();
});
