import { screen } from '@testing-library/react-native';

import { listCustomFields, saveCustomField } from '@/database/repositories/customFields';
import { saveTestCustomer } from '@/test/builders/customers';
import { enterText, pressButton } from '@/test/screenActions';
import { createTestApp } from '@/test/testApp';
import { runWrite } from '@/test/testDatabase';

let app;

beforeEach(async () => {
  app = await createTestApp();
  const seatFieldId = await runWrite(app.database, saveCustomField, { label: '席数', type: 'number' });
  await runWrite(app.database, saveCustomField, { label: '更新日', type: 'date' });
  await saveTestCustomer(app.database, { customValues: { [seatFieldId]: '40' } });
  await app.launch();
  await pressButton('Settings');
  await pressButton(/^Custom customer fields/);
});

async function listLabels() {
  return (await app.database.runRead(listCustomFields)).map((field) => field.label);
}

async function addField(label) {
  await pressButton('Add field');
  await enterText('Field name', label);
  await pressButton('Save');
}

test('a new field can be filled in and appears on the customer detail', async () => {
  await addField('定休日');
  await app.launch();

  await pressButton(/田中青果/);
  await pressButton('Edit');
  await enterText('定休日', '水曜');
  await pressButton('Save');
  await pressButton(/Details/);

  expect(screen.getByText('水曜')).toBeOnTheScreen();
});

test('a duplicate label is refused', async () => {
  await addField('席数');

  expect(screen.getByRole('alert')).toHaveTextContent('Another field already has this name.');
});

test('a field can be renamed', async () => {
  await pressButton(/^席数/);
  await enterText('Field name', '客席数');
  await pressButton('Save');

  expect(await listLabels()).toEqual(['客席数', '更新日']);
});

test('a field can be moved', async () => {
  await pressButton('Move 更新日 up');

  expect(await listLabels()).toEqual(['更新日', '席数']);
});

test('the type is fixed once a value exists', async () => {
  await pressButton(/^席数/);

  expect(screen.getByRole('radio', { name: 'Text' })).toBeDisabled();
});

describe('deletion', () => {
  beforeEach(async () => {
    await pressButton(/^席数/);
    await pressButton('Delete field');
  });

  test('states how many values are deleted', () => {
    expect(screen.getByText(/^1 saved value will be deleted/)).toBeOnTheScreen();
  });

  test('removes the field', async () => {
    await pressButton('Delete');

    expect(await listLabels()).toEqual(['更新日']);
  });
});
