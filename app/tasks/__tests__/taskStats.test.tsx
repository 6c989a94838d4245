import { screen } from '@testing-library/react-native';

import { saveTestTask } from '@/test/builders/tasks';
import { pressButton } from '@/test/screenActions';
import { createTestApp } from '@/test/testApp';
import { toInstant } from '@/test/testDatabase';

beforeEach(async () => {
  const app = await createTestApp({ now: '2027-04-14T09:41' });
  for (const date of ['2027-04-14', '2027-04-01', '2027-01-01']) {
    await saveTestTask(app.database, { done: true, completedAt: toInstant(`${date}T08:30`) });
  }
  await saveTestTask(app.database, { dueAt: toInstant('2027-04-13T09:00') });
  await saveTestTask(app.database);
  await app.launch();
  await pressButton('Task stats');
});

test('shows the counts', () => {
  for (const label of [
    'Completed, 3',
    'Open, 2',
    'Overdue, 1',
    'Done, last 7 days, 1',
    'Done, last 30 days, 2',
  ]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test("the chart starts on today's completions", () => {
  expect(screen.getByRole('adjustable', { name: 'Daily completions' })).toHaveAccessibilityValue({
    text: 'Wed, Apr 14 · 1 task',
  });
});
