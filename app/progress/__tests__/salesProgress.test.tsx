import { fireEvent, screen } from '@testing-library/react-native';

import { saveSalesTarget } from '@/database/repositories/salesTargets';
import { getCalendarMonth } from '@/domain/salesPeriod';
import { saveTestCustomer } from '@/test/builders/customers';
import { saveTestOrder } from '@/test/builders/orders';
import { pressButton, pressControl } from '@/test/screenActions';
import { createTestApp, type TestApp } from '@/test/testApp';
import { runWrite } from '@/test/testDatabase';

let app: TestApp;

beforeEach(async () => {
  app = await createTestApp({ now: '2027-04-14T09:41' });
  const customerId = await saveTestCustomer(app.database, { name: '田中青果' });
  await saveTestCustomer(app.database, { name: '石川酒店' });
  await saveTestOrder(app.database, customerId, { date: '2026-04-30', lines: [{ unitPrice: 25_000 }] });
  await saveTestOrder(app.database, customerId, { date: '2027-04-09', lines: [{ unitPrice: 30_000 }] });
  await saveTestOrder(app.database, null, {
    date: '2027-04-08',
    kind: 'return',
    lines: [{ unitPrice: 1250 }],
  });
  await runWrite(app.database, saveSalesTarget, { period: getCalendarMonth('2027-04-14'), amount: 100_000 });
  await app.launch();
  await pressButton('Progress');
});

test('shows the rate, and the amount and days that remain', () => {
  for (const text of ['¥28,750', '28.8%', '¥71,250 to go', '17 days left']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('compares the period with the same dates of the previous year', () => {
  for (const text of ['¥25,000', '+¥3,750', '115.0%', 'Compared with Apr 1–Apr 30, 2026']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('shows dashes for a period without a target or previous-year sales', async () => {
  await pressButton('Previous period');

  expect(screen.getAllByText('—')).toHaveLength(2);
});

test('a new period takes the last target in one tap', async () => {
  await pressButton('Next period');

  await pressButton('Use last target ¥100,000');

  expect(screen.getByText('¥100,000 to go')).toBeOnTheScreen();
});

test("a tap on the chart shows that day's amount", () => {
  fireEvent.press(screen.getByText('4/8'));

  expect(screen.getByText('Thu, Apr 8 · −¥1,250')).toBeOnTheScreen();
});

test('a screen reader steps through the days of the chart', () => {
  const chart = screen.getByRole('adjustable', { name: 'Daily sales' });

  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(chart).toHaveAccessibilityValue({ text: 'Sat, Apr 10 · ¥0' });
});

test('the ranking includes deleted customers', () => {
  expect(screen.getByText('Deleted customer')).toBeOnTheScreen();
});

test.each([
  ['Customer ranking', /田中青果/],
  ['No orders 1', /石川酒店/],
])('a row of "%s" opens the customer', async (listName, customerName) => {
  await pressControl('radio', listName);

  await pressButton(customerName);

  expect(screen.getByRole('heading', { name: customerName })).toBeOnTheScreen();
});

test('shares the figures as plain text', async () => {
  await pressButton('Share');

  expect(app.services.shareText).toHaveBeenCalledWith(
    [
      'Sales progress Apr 1–Apr 30',
      'Net sales: ¥28,750 (1 order · 1 return)',
      'Target: ¥100,000',
      'Achievement rate: 28.8% · ¥71,250 to go',
      'Previous year: ¥25,000',
      'Difference: +¥3,750',
      'Ratio: 115.0%',
    ].join('\n'),
  );
});
