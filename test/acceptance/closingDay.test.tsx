import { screen } from '@testing-library/react-native';

import { navigateBack, pressButton, pressControl } from '../screenActions';
import { createTestApp } from '../testApp';

test('with closing day 20, the period on March 25 is Mar 21–Apr 20', async () => {
  const app = await createTestApp({ now: '2027-03-25T09:00' });
  await app.launch();
  await pressButton('Settings');
  await pressButton('Closing day, Month end');
  await pressControl('radio', '20th');
  await pressButton('Save');
  await navigateBack();

  await pressButton('Progress');

  expect(screen.getByRole('heading', { name: 'April 2027' })).toBeOnTheScreen();
  expect(screen.getByText('Mar 21–Apr 20')).toBeOnTheScreen();
});
