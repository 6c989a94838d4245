import { screen } from '@testing-library/react-native';

import { saveTestActivity, saveTestCustomer } from '@/test/builders/customers';
import { enterText, navigateBack, pressButton, pressControl } from '@/test/screenActions';
import { createTestApp } from '@/test/testApp';
import { toInstant } from '@/test/testDatabase';

let app;

beforeEach(async () => {
  app = await createTestApp({ now: '2027-04-14T09:41' });
  await saveTestActivity(app.database, await saveTestCustomer(app.database), {
    occurredAt: toInstant('2027-04-01T10:00'),
  });
  await app.launch();
  await pressButton('Settings');
});

async function saveInactivityDays(text) {
  await pressButton(/^Needs action after/);
  await enterText('Days without activity', text);
  await pressButton('Save');
}

test('the inactivity days change which customers need action', async () => {
  await saveInactivityDays('１０');
  await navigateBack();

  expect(screen.getByText('Needs action 1')).toBeOnTheScreen();
});

test('zero inactivity days get a message at the field', async () => {
  await saveInactivityDays('0');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number from 1 to 365.');
});

test('the chosen language survives a restart', async () => {
  await pressButton(/^Language/);
  await pressControl('radio', '日本語');

  await app.launch();

  expect(screen.getByRole('button', { name: '設定' })).toBeOnTheScreen();
});
