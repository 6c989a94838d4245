import { screen } from '@testing-library/react-native';

import { saveTestTemplate } from '../builders/tasks';
import { pressButton, pressControl } from '../screenActions';
import { createTestApp } from '../testApp';

test('a run of 3 customers shows 1/3 after one is checked', async () => {
  const app = await createTestApp();
  await saveTestTemplate(app.database, ['田中青果', '石川酒店', 'さくら弁当']);
  await app.launch();

  await pressButton('Action lists');
  await pressButton(/^Start run/);
  await pressControl('checkbox', '石川酒店');

  expect(screen.getByText('1/3')).toBeOnTheScreen();
});
