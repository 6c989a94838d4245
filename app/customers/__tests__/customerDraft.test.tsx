import { screen } from '@testing-library/react-native';

import { findCustomer, patchCustomer } from '@/database/repositories/customers';
import { saveCustomField } from '@/database/repositories/customFields';
import { saveTestCustomer } from '@/test/builders/customers';
import { enterText, pressButton } from '@/test/screenActions';
import { createTestApp } from '@/test/testApp';
import { runWrite } from '@/test/testDatabase';

let app;
let customerId;

beforeEach(async () => {
  app = await createTestApp();
  customerId = await saveTestCustomer(app.database);
});

async function launchEditForm() {
  await app.launch();
  await pressButton(/^田中青果/);
  await pressButton('Edit');
}

test('restoring a draft keeps a later change to another field', async () => {
  await launchEditForm();
  await enterText('Notes', '裏口から');
  await runWrite(app.database, patchCustomer, { id: customerId, nextVisitDate: '2027-04-21' });
  await launchEditForm();

  await pressButton('Restore draft');
  await pressButton('Save');

  expect(await app.database.runRead((executor) => findCustomer(executor, customerId))).toMatchObject({
    notes: '裏口から',
    nextVisitDate: '2027-04-21',
  });
});

test('drafted text in a field that has become a date gets a message at the field', async () => {
  const id = await runWrite(app.database, saveCustomField, { label: '開店', type: 'text' });
  await launchEditForm();
  await enterText('開店', '昨年の春');
  await runWrite(app.database, saveCustomField, { id, label: '開店', type: 'date' });
  await launchEditForm();

  await pressButton('Restore draft');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a valid date.');
});
