import { screen } from '@testing-library/react-native';

import { saveTestCustomer } from '@/test/builders/customers';
import { saveTestOrder } from '@/test/builders/orders';
import { openTab, pressButton, pressControl } from '@/test/screenActions';
import { createTestApp, type TestApp } from '@/test/testApp';

async function openOrdersTab(): Promise<TestApp> {
  const app = await createTestApp({ now: '2027-04-14T08:30', settings: { closingDay: 20 } });
  const tanakaId = await saveTestCustomer(app.database, { name: '田中青果' });
  const ishikawaId = await saveTestCustomer(app.database, { name: '石川酒店' });
  await saveTestOrder(app.database, tanakaId, { date: '2027-03-10', lines: [{ quantity: '2' }] });
  await saveTestOrder(app.database, tanakaId, { date: '2027-04-08' });
  await saveTestOrder(app.database, ishikawaId, { date: '2027-04-08', kind: 'return' });
  await app.launch();
  await openTab('Orders');
  return app;
}

test.each([
  ['a day that nets to zero', 'Thu, Apr 8 · ¥0'],
  ['the closing day', 'Tue, Apr 20 · Closing day'],
  ['a public holiday', 'Thu, Apr 29 · Public holiday'],
])('the calendar marks %s', async (_description, name) => {
  await openOrdersTab();

  expect(screen.getByRole('radio', { name })).toBeOnTheScreen();
});

test("shows a day's sales and returns apart", async () => {
  await openOrdersTab();

  await pressControl('radio', /Apr 8/);

  expect(screen.getByRole('heading', { name: 'Sales 1' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Returns 1' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /石川酒店/ })).toHaveTextContent(/−¥1,200/);
});

test('the previous month shows its own net sales', async () => {
  await openOrdersTab();

  await pressButton('Previous month');

  expect(screen.getByText('Net sales ¥2,400')).toBeOnTheScreen();
});

test("the customer filter lists that customer's whole history", async () => {
  await openOrdersTab();

  await pressButton(/Filter by customer/);
  await pressControl('checkbox', /田中青果/);

  expect(screen.getAllByRole('button', { name: /ゆずぽん酢/ })).toHaveLength(2);
  expect(screen.getByRole('button', { name: /Mar 10/ })).toHaveTextContent(/¥2,400/);
  expect(screen.getByText('Net sales ¥1,200')).toBeOnTheScreen();
});

test('a new order starts on the selected day', async () => {
  await openOrdersTab();
  await pressControl('radio', /Apr 8/);

  await pressButton('Add order');

  expect(screen.getByRole('button', { name: 'Date, Thu, Apr 8' })).toBeOnTheScreen();
});

test('a new order has the local date when the app resumes at 08:30 the next day', async () => {
  const app = await openOrdersTab();
  jest.setSystemTime(new Date('2027-04-15T08:30'));
  await app.changeAppState('active');

  await pressButton('Add order');

  expect(screen.getByRole('button', { name: 'Date, Thu, Apr 15' })).toBeOnTheScreen();
});
