import { screen } from '@testing-library/react-native';

import { saveTestCustomer } from '@/test/builders/customers';
import { advanceTime, enterText, flushUpdates, openTab, pressButton } from '@/test/screenActions';
import { createTestApp } from '@/test/testApp';

let app;

beforeEach(async () => {
  app = await createTestApp({ now: '2027-04-14T23:59' });
  await saveTestCustomer(app.database, { name: '田中青果', nextVisitDate: '2027-04-15' });
  await saveTestCustomer(app.database, { name: 'こもれび食堂', status: 'prospect' });
  await app.launch();
});

test('a count opens the customer list filtered by its status', async () => {
  await pressButton('Prospect, 1');

  expect(screen.getByText('こもれび食堂')).toBeOnTheScreen();
  expect(screen.queryByText('田中青果')).not.toBeOnTheScreen();
});

test('a count replaces an earlier search of the customer list', async () => {
  await pressButton('Prospect, 1');
  await enterText('Search name, kana or phone', '該当なし');
  await openTab('Dashboard');

  await pressButton('Prospect, 1');

  expect(screen.getByText('こもれび食堂')).toBeOnTheScreen();
});

test("today's follow-ups update at midnight", async () => {
  await advanceTime(60_000);
  await flushUpdates();

  expect(screen.getByText("Today's follow-ups 1")).toBeOnTheScreen();
});

test("today's follow-ups update on resume", async () => {
  await app.changeAppState('background');
  jest.setSystemTime(new Date('2027-04-17T08:00'));

  await app.changeAppState('active');

  expect(screen.getByText('2 days late')).toBeOnTheScreen();
});

test('a list that failed to load recovers on retry', async () => {
  app.connection.failingSqlPattern = /from "customers"/;
  await openTab('Customers');
  app.connection.failingSqlPattern = null;

  await pressButton('Try again');

  expect(screen.getByText('田中青果')).toBeOnTheScreen();
});
