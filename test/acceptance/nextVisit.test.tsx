import { screen } from '@testing-library/react-native';

import { saveTestCustomer } from '../builders/customers';
import { navigateBack, pickDate, pressButton } from '../screenActions';
import { createTestApp } from '../testApp';

test("a visit with a next date of today appears in today's follow-ups with its last visit", async () => {
  const app = await createTestApp({ now: '2027-04-14T09:41' });
  await saveTestCustomer(app.database, { name: '田中青果', nextVisitDate: null });
  await app.launch();

  await pressButton(/田中青果/);
  await pressButton('Log activity');
  await pickDate('Next visit date', '2027-04-14');
  await pressButton('Save');
  await navigateBack();

  expect(screen.getByText("Today's follow-ups 1")).toBeOnTheScreen();
  expect(screen.getByText('田中青果')).toBeOnTheScreen();
  expect(screen.getByText('Today · Last Apr 14')).toBeOnTheScreen();
});
