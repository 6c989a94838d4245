import { screen } from '@testing-library/react-native';

import { startActionRun } from '@/database/repositories/actionRuns';
import { saveTestActivity, saveTestCustomer } from '@/test/builders/customers';
import { saveTestTask, saveTestTemplate } from '@/test/builders/tasks';
import { advanceTime, flushUpdates, pressButton, pressControl } from '@/test/screenActions';
import { createTestApp, type TestApp } from '@/test/testApp';
import { runWrite, toInstant } from '@/test/testDatabase';

let app: TestApp;
let customerId: string;

beforeEach(async () => {
  app = await createTestApp({ now: '2027-04-14T23:59' });
  customerId = await saveTestCustomer(app.database, {
    name: 'Tanaka',
    phone: '045-000-0123',
    address: 'Yokohama',
    nextVisitDate: '2027-04-14',
  });
});

async function openSchedule() {
  await app.launch();
  await pressButton("See all, Today's follow-ups");
}

function queryHeading(name: string) {
  return screen.queryByRole('heading', { name });
}

describe('with a record in every section', () => {
  beforeEach(async () => {
    await saveTestCustomer(app.database, { name: 'Aoba', nextVisitDate: '2027-04-12' });
    await saveTestActivity(app.database, await saveTestCustomer(app.database, { name: 'Sakura' }));
    await saveTestTask(app.database, { dueAt: toInstant('2027-04-14T00:00') });
    await saveTestTask(app.database, { dueAt: toInstant('2027-04-13T23:59') });
    const { templateId } = await saveTestTemplate(app.database, ['Suzuki']);
    await runWrite(app.database, startActionRun, templateId);
    await openSchedule();
  });

  test.each([
    'Planned visits 1',
    'Overdue visits 1',
    'Tasks due 1',
    'Overdue tasks 1',
    'Runs in progress',
    'Visited 1',
  ])('today shows "%s"', (heading) => {
    expect(queryHeading(heading)).toBeOnTheScreen();
  });

  test('another day shows neither the overdue records nor the runs', async () => {
    await pressControl('radio', 'Thu, Apr 15');

    expect(screen.getByText(/^Nothing is planned/)).toBeOnTheScreen();
  });

  test('the week strip marks the day of an overdue plan', () => {
    expect(screen.getByRole('radio', { name: 'Mon, Apr 12 · 1 overdue' })).toBeOnTheScreen();
  });
});

test('logging a visit moves the customer from planned to visited', async () => {
  await openSchedule();

  await pressButton('Log visit to Tanaka');
  await pressButton('Save');

  expect(queryHeading('Planned visits 1')).not.toBeOnTheScreen();
  expect(queryHeading('Visited 1')).toBeOnTheScreen();
  expect(screen.getByText('All visits done')).toBeOnTheScreen();
});

test('two visits to one customer give one row with the time of the first', async () => {
  await saveTestActivity(app.database, customerId, { occurredAt: toInstant('2027-04-14T15:00') });
  await saveTestActivity(app.database, customerId, { occurredAt: toInstant('2027-04-14T08:30') });

  await openSchedule();

  expect(queryHeading('Visited 1')).toBeOnTheScreen();
  expect(screen.getByText('8:30 · No plan')).toBeOnTheScreen();
});

test('the week strip counts a visit on its local day', async () => {
  await saveTestActivity(app.database, customerId, { occurredAt: toInstant('2027-04-13T00:00') });

  await openSchedule();

  expect(screen.getByRole('radio', { name: 'Tue, Apr 13 · 1 visited' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Mon, Apr 12' })).toBeOnTheScreen();
});

test('a call does not count as a visit', async () => {
  await saveTestActivity(app.database, customerId, { type: 'call' });

  await openSchedule();

  expect(screen.getByText('0 visited')).toBeOnTheScreen();
});

describe("a row's menu", () => {
  beforeEach(async () => {
    await openSchedule();
    await pressButton('More actions for Tanaka');
  });

  test.each([
    ['Call, 045-000-0123', 'tel:0450000123'],
    ['Route, Yokohama', 'https://maps.apple.com/?daddr=Yokohama'],
  ])('"%s" opens %s', async (buttonName, expectedUrl) => {
    await pressButton(buttonName);

    expect(app.services.linkOpener.openedUrls).toEqual([expectedUrl]);
  });

  test.each([
    ['Log visit', 'Content'],
    ['Add order', 'Add product'],
  ])('"%s" opens its form for the customer', async (buttonName, expectedLabel) => {
    await pressButton(buttonName);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
    expect(screen.getByText('Tanaka')).toBeOnTheScreen();
  });

  test('postpones the visit', async () => {
    await pressButton(/^Postpone/);
    await pressButton(/^Tomorrow/);

    expect(queryHeading('Planned visits 1')).not.toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Thu, Apr 15 · 1 planned' })).toBeOnTheScreen();
  });
});

test('postponing a future visit counts from its planned date', async () => {
  await saveTestCustomer(app.database, { name: 'Aoba', nextVisitDate: '2027-04-21' });
  await openSchedule();
  await pressButton('Next week');

  await pressButton('More actions for Aoba');
  await pressButton(/^Postpone/);

  expect(screen.getByRole('button', { name: '1 week, Wed, Apr 28' })).toBeOnTheScreen();
});

test('"Plan a visit" plans a customer on the selected day', async () => {
  await openSchedule();
  await pressControl('radio', 'Fri, Apr 16');

  await pressButton('Plan a visit');
  await pressControl('checkbox', /Tanaka/);

  expect(screen.getByRole('radio', { name: 'Fri, Apr 16 · 1 planned' })).toBeChecked();
});

test('overdue customers after the first five load on request', async () => {
  for (const name of ['A', 'B', 'C', 'D', 'E', 'F']) {
    await saveTestCustomer(app.database, { name, nextVisitDate: '2027-04-01' });
  }
  await openSchedule();
  expect(screen.queryByLabelText('Log visit to F')).not.toBeOnTheScreen();

  await pressButton('Show more (1 left)');

  expect(screen.getByLabelText('Log visit to F')).toBeOnTheScreen();
});

test('a planned visit becomes overdue at midnight', async () => {
  await openSchedule();

  await advanceTime(60_000);
  await flushUpdates();

  expect(queryHeading('Overdue visits 1')).toBeOnTheScreen();
});

test('the daily report opens on the selected day', async () => {
  await openSchedule();
  await pressControl('radio', 'Tue, Apr 13');

  await pressButton('Daily report');

  expect(screen.getByText('As of Apr 13')).toBeOnTheScreen();
});
