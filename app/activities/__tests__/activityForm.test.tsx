import { screen } from '@testing-library/react-native';

import { deleteCustomer, findCustomer } from '@/database/repositories/customers';
import { saveTestActivity, saveTestCustomer } from '@/test/builders/customers';
import { enterText, pickDate, pressButton, pressControl } from '@/test/screenActions';
import { createTestApp } from '@/test/testApp';
import { runWrite, toInstant } from '@/test/testDatabase';

let app;
let customerId;

async function launchWithCustomer(overrides) {
  app = await createTestApp({ now: '2027-04-14T09:41' });
  customerId = await saveTestCustomer(app.database, { nextVisitDate: '2027-04-14', ...overrides });
  await saveTestActivity(app.database, customerId, {
    occurredAt: toInstant('2027-04-07T10:00'),
    content: 'サンプルが好評',
  });
  await app.launch();
}

async function readPlannedDate() {
  return (await app.database.runRead((executor) => findCustomer(executor, customerId))).nextVisitDate;
}

test('shows the previous note', async () => {
  await launchWithCustomer();

  await pressButton('Log visit to 田中青果');

  expect(screen.getByText('Last time: サンプルが好評')).toBeOnTheScreen();
});

test('logs a visit with a next date in three taps', async () => {
  await launchWithCustomer();

  await pressButton('Log visit to 田中青果');
  await pressControl('radio', '2 weeks');
  await pressButton('Save');

  expect(await readPlannedDate()).toBe('2027-04-28');
});

test('requires a customer', async () => {
  await launchWithCustomer();
  await pressButton('Activities');
  await pressButton('Log activity');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose a customer.');
});

test('a restored draft whose customer was deleted asks for a customer', async () => {
  await launchWithCustomer();
  await pressButton('Activities');
  await pressButton('Log activity');
  await pressButton('Choose a customer');
  await pressControl('checkbox', /田中青果/);
  await saveTestActivity(app.database, await saveTestCustomer(app.database, { name: '森商店' }));
  await runWrite(app.database, deleteCustomer, customerId);
  await app.launch();
  await pressButton('Activities');
  await pressButton('Log activity');

  await pressButton('Restore draft');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose a customer.');
});

test('refuses a date after today', async () => {
  await launchWithCustomer();
  await pressButton('Log visit to 田中青果');

  await pickDate('Date and time', '2027-04-15T09:00');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Choose today or earlier/);
});

describe('the visit interval', () => {
  test('does not move the plan for a visit before the latest one', async () => {
    await launchWithCustomer({ visitInterval: 'oneWeek' });

    await pressButton('Log visit to 田中青果');
    await pickDate('Date and time', '2027-03-31T10:00');
    await pressButton('Save');

    expect(await readPlannedDate()).toBe('2027-04-14');
  });

  test.each([
    ['oneWeek', '2027-04-21'],
    ['fourWeeks', '2027-05-12'],
    ['oneMonth', '2027-05-14'],
  ])('%s preselects %s', async (visitInterval, expectedDate) => {
    await launchWithCustomer({ visitInterval });

    await pressButton('Log visit to 田中青果');
    await pressButton('Save');

    expect(await readPlannedDate()).toBe(expectedDate);
  });

  test('does not move the plan when the activity is a call', async () => {
    await launchWithCustomer({ visitInterval: 'oneWeek' });

    await pressButton('Log visit to 田中青果');
    await pressControl('radio', 'Call');
    await pressButton('Save');

    expect(await readPlannedDate()).toBe('2027-04-14');
  });

  test('does not replace a date that the user chose', async () => {
    await launchWithCustomer({ visitInterval: 'oneWeek' });

    await pressButton('Log visit to 田中青果');
    await pressControl('radio', 'Tomorrow');
    await pressControl('radio', 'Call');

    expect(screen.getByRole('radio', { name: 'Tomorrow' })).toBeChecked();
  });

  test('applies to a customer chosen in the form', async () => {
    await launchWithCustomer({ visitInterval: 'twoWeeks' });
    await pressButton('Activities');
    await pressButton('Log activity');

    await pressButton('Choose a customer');
    await pressControl('checkbox', /田中青果/);

    expect(screen.getByRole('radio', { name: '2 weeks' })).toBeChecked();
  });
});

describe('an existing activity', () => {
  beforeEach(async () => {
    await launchWithCustomer();
    await pressButton('Activities');
    await pressButton(/サンプルが好評/);
  });

  test('reopens with its edited content', async () => {
    await enterText('Content', '見積もりを提出');
    await pressButton('Save');

    await pressButton(/見積もりを提出/);

    expect(screen.getByLabelText('Content')).toHaveDisplayValue('見積もりを提出');
  });

  test('can be deleted', async () => {
    await pressButton('Delete activity');

    expect(screen.getByText('No activities yet.')).toBeOnTheScreen();
  });

  test('is restored by Undo', async () => {
    await pressButton('Delete activity');

    await pressButton('Undo');

    expect(screen.getByText('サンプルが好評')).toBeOnTheScreen();
  });
});
