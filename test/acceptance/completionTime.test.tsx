import { screen } from '@testing-library/react-native';

import { saveTestTask } from '../builders/tasks';
import { openTab, pickDate, pressButton, pressControl } from '../screenActions';
import { createTestApp } from '../testApp';

test('a task saved as done yesterday at 15:00 shows that time on its detail', async () => {
  const app = await createTestApp({ now: '2027-04-14T09:41' });
  await saveTestTask(app.database, { title: 'Send the quote' });
  await app.launch();

  await openTab('Tasks');
  await pressButton(/^Send the quote/);
  await pressButton('Edit');
  await pressControl('switch', 'Done');
  await pickDate('Completed at', '2027-04-13T15:00');
  await pressButton('Save');

  expect(screen.getByText('Done')).toBeOnTheScreen();
  expect(screen.getByText('Completed at')).toBeOnTheScreen();
  expect(screen.getByText('Yesterday 15:00')).toBeOnTheScreen();
});
