import { screen, within } from '@testing-library/react-native';

import { saveTestTask } from '../builders/tasks';
import { openTab } from '../screenActions';
import { createTestApp } from '../testApp';
import { toInstant } from '../testDatabase';

test('tasks due yesterday, today, tomorrow and next week fill one group each, and the badge shows 4', async () => {
  const app = await createTestApp({ now: '2027-04-14T09:41' });
  for (const day of [21, 14, 13, 15]) {
    await saveTestTask(app.database, { title: `Due ${day}`, dueAt: toInstant(`2027-04-${day}T09:00`) });
  }
  await app.launch();

  await openTab('Tasks');

  const headersAndTitles = screen.getAllByText(/^(Overdue|Today|Tomorrow|Later|Due) \d+$/);
  const expectedTexts = [
    'Overdue 1',
    'Due 13',
    'Today 1',
    'Due 14',
    'Tomorrow 1',
    'Due 15',
    'Later 1',
    'Due 21',
  ];
  expect(headersAndTitles).toHaveLength(expectedTexts.length);
  expectedTexts.forEach((text, index) => expect(headersAndTitles[index]).toHaveTextContent(text));
  expect(within(screen.getByLabelText('Tasks')).getByText('4')).toBeOnTheScreen();
  expect(app.services.notificationScheduler.badgeCount).toBe(4);
});
