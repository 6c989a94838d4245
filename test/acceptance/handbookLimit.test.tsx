import { screen } from '@testing-library/react-native';

import { countDocuments } from '@/database/repositories/documents';

import { saveTestDocument } from '../builders/library';
import { pressButton } from '../screenActions';
import { createTestApp } from '../testApp';

test('with 10 documents, "+" shows the limit message and adds nothing', async () => {
  const app = await createTestApp();
  for (let documentIndex = 0; documentIndex < 10; documentIndex += 1) await saveTestDocument(app);
  await app.launch();

  await pressButton('Handbook');
  await pressButton('Add document');

  expect(screen.getByText('The local edition holds up to 10 documents.')).toBeOnTheScreen();
  expect(screen.getByText('10 / 10')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Take a photo' })).toBeNull();
  expect(await app.database.runRead(countDocuments)).toBe(10);
});
