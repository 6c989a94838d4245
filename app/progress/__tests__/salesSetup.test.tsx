import { screen } from '@testing-library/react-native';

import { enterText, pressButton, pressControl } from '@/test/screenActions';
import { createTestApp } from '@/test/testApp';

beforeEach(async () => {
  const app = await createTestApp({ now: '2027-03-25T09:00' });
  await app.launch();
  await pressButton('Set closing day and target');
});

test('previews the period of the chosen closing day', async () => {
  await pressControl('radio', '20th');
  await pressButton('One day later');

  expect(screen.getByText('This period: Mar 22–Apr 21')).toBeOnTheScreen();
});

test('sets the target for the period of the new closing day, and then stops offering', async () => {
  await pressControl('radio', '20th');
  await enterText('Target', '3,000,000');

  await pressButton('Save');

  expect(screen.getByText('Mar 21–Apr 20')).toBeOnTheScreen();
  expect(screen.getByText('Target ¥3,000,000')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Set / })).toBeNull();
});

test('keeps offering the target when only the closing day is saved', async () => {
  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Set target' })).toBeOnTheScreen();
});

test('an invalid target gets a message at its field', async () => {
  await enterText('Target', '1e3');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number of yen, 0 or more.');
});
