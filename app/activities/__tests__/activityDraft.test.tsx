import { screen } from '@testing-library/react-native';

import { saveTestCustomer } from '@/test/builders/customers';
import { enterText, pressButton, pressControl } from '@/test/screenActions';
import { createTestApp } from '@/test/testApp';

test('a draft restores the type and content after the process is killed', async () => {
  const app = await createTestApp();
  await saveTestCustomer(app.database, { nextVisitDate: '2027-04-14' });
  await app.launch();
  await pressButton('Log visit to 田中青果');
  await pressControl('radio', 'Proposal');
  await enterText('Content', '夏ギフトを提案');

  await app.launch();
  await pressButton('Log visit to 田中青果');
  await pressButton('Restore draft');

  expect(screen.getByLabelText('Content')).toHaveDisplayValue('夏ギフトを提案');
  expect(screen.getByRole('radio', { name: 'Proposal' })).toBeChecked();
});
