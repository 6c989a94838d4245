import { saveTestCustomer } from '@/test/builders/customers';
import { saveTestOrder } from '@/test/builders/orders';
import { createTestDatabase, runWrite } from '@/test/testDatabase';

import type { Database } from '../../Database';
import { deleteCustomer } from '../customers';
import { listDayOrders, searchOrdersByProduct } from '../orderLists';
import { deleteOrder, findLastSale, findOrder, restoreOrder } from '../orders';

let database: Database;
let customerId: string;

beforeEach(async () => {
  database = await createTestDatabase();
  customerId = await saveTestCustomer(database);
});

function readOrder(orderId: string) {
  return database.runRead((executor) => findOrder(executor, orderId));
}

function searchOrders(searchText: string) {
  return database.runRead((executor) => searchOrdersByProduct(executor, searchText, 10));
}

test('an edit replaces the lines and the total', async () => {
  const id = await saveTestOrder(database, customerId, { lines: [{}, {}] });

  await saveTestOrder(database, customerId, {
    id,
    lines: [{ productCode: '007', quantity: '0.7', unitPrice: 325 }],
  });

  expect(await readOrder(id)).toMatchObject({
    total: 228,
    lines: [{ productCode: '007', quantity: '0.7', amount: 228 }],
  });
});

test('a failed edit leaves the order unchanged', async () => {
  const id = await saveTestOrder(database, customerId);
  const expected = await readOrder(id);

  await expect(saveTestOrder(database, 'unknown-customer', { id })).rejects.toThrow();

  expect(await readOrder(id)).toEqual(expected);
});

test('an order is restored even if its customer has been deleted since', async () => {
  const deletedOrder = await runWrite(database, deleteOrder, await saveTestOrder(database, customerId));
  await runWrite(database, deleteCustomer, customerId);

  await runWrite(database, restoreOrder, deletedOrder);

  expect(await readOrder(deletedOrder.id)).toEqual({ ...deletedOrder, customerId: null });
});

test('the last sale is the one with the latest date, and never a return', async () => {
  const id = await saveTestOrder(database, customerId, { date: '2027-04-07' });
  await saveTestOrder(database, customerId, { date: '2027-04-01' });
  await saveTestOrder(database, customerId, { date: '2027-04-09', kind: 'return' });

  expect(await database.runRead((executor) => findLastSale(executor, customerId))).toMatchObject({ id });
});

test("lists a day's sales before its returns", async () => {
  await saveTestOrder(database, customerId, { kind: 'return' });
  await saveTestOrder(database, null, { lines: [{ productName: '' }, {}] });
  await saveTestOrder(database, customerId, { date: '2027-04-13' });

  expect(await database.runRead((executor) => listDayOrders(executor, { date: '2027-04-14' }))).toMatchObject(
    [
      { kind: 'sale', customerName: null, productLabel: 'A-01', lineCount: 2 },
      { kind: 'return', customerName: '田中青果', productLabel: 'ゆずぽん酢', lineCount: 1 },
    ],
  );
});

test('a search lists each order once, newest first, with its matching product', async () => {
  const dressing = { productCode: 'D-101', productName: 'ドレッシング' };
  await saveTestOrder(database, customerId, { date: '2027-04-01', lines: [dressing] });
  await saveTestOrder(database, customerId, { date: '2027-04-02', lines: [{}, dressing, dressing] });
  await saveTestOrder(database, customerId);

  expect(await searchOrders('どれ')).toMatchObject([
    { date: '2027-04-02', productLabel: 'ドレッシング' },
    { date: '2027-04-01', productLabel: 'ドレッシング' },
  ]);
});

test('a search matches the name on the order, not a later name of the same code', async () => {
  const id = await saveTestOrder(database, customerId, {
    date: '2027-04-01',
    lines: [{ productName: '旧名称' }],
  });
  await saveTestOrder(database, customerId, { lines: [{ productName: '新名称' }] });

  expect(await searchOrders('旧')).toMatchObject([{ id }]);
});
