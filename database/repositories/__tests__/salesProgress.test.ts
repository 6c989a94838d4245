import fc from 'fast-check';

import { ORDER_KINDS } from '@/domain/order';
import { getSalesPeriod, isInPeriod } from '@/domain/salesPeriod';
import { saveTestCustomer } from '@/test/builders/customers';
import { saveTestOrder } from '@/test/builders/orders';
import { createTestDatabase, runWrite } from '@/test/testDatabase';
import { listDates } from '@/utils/calendarDays';

import { deleteCustomer } from '../customers';
import { listCustomerRanking, listCustomersWithoutSales } from '../customerSales';
import { getSalesSummary, listDailySales } from '../salesProgress';
import { findSalesTarget, saveSalesTarget } from '../salesTargets';

const APRIL = getSalesPeriod('2027-04-14', 31);

function sumNetSales(rows: { netSales: number }[]): number {
  return rows.reduce((total, row) => total + row.netSales, 0);
}

test('the dashboard, the daily totals and the ranking agree, with returns and deleted customers', async () => {
  const orderArbitrary = fc.record({
    date: fc.constantFrom(...listDates('2027-03-25', '2027-05-05')),
    kind: fc.constantFrom(...ORDER_KINDS),
    unitPrice: fc.nat(999_999_999),
  });
  const customerArbitrary = fc.record({
    isDeleted: fc.boolean(),
    orders: fc.array(orderArbitrary, { minLength: 1, maxLength: 5 }),
  });
  const customersArbitrary = fc.array(customerArbitrary, { minLength: 2, maxLength: 4 });

  const property = fc.asyncProperty(
    customersArbitrary,
    fc.integer({ min: 1, max: 31 }),
    async (customers, closingDay) => {
      const database = await createTestDatabase();
      const period = getSalesPeriod('2027-04-14', closingDay);
      let expected = 0;
      for (const { isDeleted, orders } of customers) {
        const customerId = await saveTestCustomer(database);
        for (const { date, kind, unitPrice } of orders) {
          await saveTestOrder(database, customerId, { date, kind, lines: [{ unitPrice }] });
          if (isInPeriod(date, period)) expected += kind === 'sale' ? unitPrice : -unitPrice;
        }
        if (isDeleted) await runWrite(database, deleteCustomer, customerId);
      }

      await database.runRead(async (executor) => {
        expect((await getSalesSummary(executor, period)).netSales).toBe(expected);
        expect(sumNetSales(await listDailySales(executor, period))).toBe(expected);
        expect(sumNetSales(await listCustomerRanking(executor, period, 10))).toBe(expected);
      });
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 25 });
});

test('a summary through a date omits later orders and keeps the target of the period', async () => {
  const database = await createTestDatabase();
  const period = getSalesPeriod('2027-04-14', 20);
  await runWrite(database, saveSalesTarget, { period, amount: 12_000 });
  await saveTestOrder(database, null, { date: '2027-03-25' });
  await saveTestOrder(database, null, { date: '2027-03-26' });

  const summary = await database.runRead((executor) => getSalesSummary(executor, period, '2027-03-25'));

  expect(summary).toMatchObject({ netSales: 1200, achievementRate: 10, remainingAmount: 10_800 });
});

test.each([1, 20, 30])("April's target survives a change to closing day %d", async (closingDay) => {
  const database = await createTestDatabase();
  await runWrite(database, saveSalesTarget, { period: APRIL, amount: 100_000 });

  const target = await database.runRead((executor) =>
    findSalesTarget(executor, getSalesPeriod('2027-04-01', closingDay)),
  );

  expect(target).toBe(100_000);
});

test('a target of 0 removes a target that was saved under another closing day', async () => {
  const database = await createTestDatabase();
  await runWrite(database, saveSalesTarget, { period: getSalesPeriod('2027-04-14', 20), amount: 100_000 });

  await runWrite(database, saveSalesTarget, { period: APRIL, amount: 0 });

  expect(await database.runRead((executor) => findSalesTarget(executor, APRIL))).toBeNull();
});

test('customers without a sale include one with only a return, and ongoing ones come first', async () => {
  const database = await createTestDatabase();
  await saveTestCustomer(database, { name: 'A suspended', status: 'suspended' });
  await saveTestCustomer(database, { name: 'B prospect', status: 'prospect' });
  await saveTestOrder(database, await saveTestCustomer(database, { name: 'C ongoing' }), { kind: 'return' });
  await saveTestOrder(database, await saveTestCustomer(database, { name: 'D buyer' }));
  await saveTestOrder(database, null);

  const customers = await database.runRead((executor) => listCustomersWithoutSales(executor, APRIL, 10));

  expect(customers.map((customer) => customer.name)).toEqual(['C ongoing', 'B prospect', 'A suspended']);
});
