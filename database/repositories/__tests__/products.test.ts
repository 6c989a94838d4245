import fc from 'fast-check';

import { saveTestCustomer } from '@/test/builders/customers';
import { saveTestOrder, saveTestProduct } from '@/test/builders/orders';
import { createTestDatabase, runWrite } from '@/test/testDatabase';

import type { Database, Executor } from '../../Database';
import { orderedProducts, orders, products } from '../../schema';
import { rebuildDerivedOrderData } from '../orderedProducts';
import { deleteOrder, findOrder } from '../orders';
import {
  listCustomerProducts,
  listProducts,
  listUnregisteredProducts,
  suggestProducts,
} from '../productLists';
import { deleteProduct, registerAllProducts } from '../products';

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

function readProducts(listRows: typeof listProducts, searchText = '') {
  return database.runRead((executor) => listRows(executor, searchText, 10));
}

describe('unregistered products', () => {
  test('exclude a code that the master has in another width and case', async () => {
    await saveTestProduct(database, { code: 'A-01' });
    await saveTestOrder(database, null, { lines: [{ productCode: 'ａ－０１' }] });

    expect(await readProducts(listUnregisteredProducts)).toEqual([]);
  });

  test('exclude a line without a code', async () => {
    await saveTestOrder(database, null, { lines: [{ productCode: '' }] });

    expect(await readProducts(listUnregisteredProducts)).toEqual([]);
  });

  test('exclude a mistyped code after its order is corrected', async () => {
    const id = await saveTestOrder(database, null, { lines: [{ productCode: 'A-10' }] });
    await saveTestOrder(database, null, { id, lines: [{ productCode: 'A-01' }] });

    expect(await readProducts(listUnregisteredProducts)).toMatchObject([{ productCode: 'A-01' }]);
  });

  test('include an ordered product that is deleted from the master', async () => {
    await saveTestProduct(database);
    await saveTestOrder(database, null);
    await runWrite(database, deleteProduct, 'A-01');

    expect(await readProducts(listUnregisteredProducts)).toMatchObject([{ productCode: 'A-01' }]);
  });

  test('are registered once per code, with the most recent name and price', async () => {
    await saveTestOrder(database, null, { lines: [{ productName: '新名称', unitPrice: 1300 }] });
    await saveTestOrder(database, null, { date: '2027-04-01', lines: [{ productCode: 'a-01' }] });

    await runWrite(database, registerAllProducts, undefined);

    expect(await readProducts(listProducts)).toMatchObject([
      { productCode: 'A-01', productName: '新名称', unitPrice: 1300 },
    ]);
  });
});

test('suggests products of the master and of past orders, most recently used first', async () => {
  await saveTestProduct(database, { code: 'A-00', name: '未使用の酢' });
  await saveTestProduct(database, { code: 'A-01', name: 'ゆずぽん酢' });
  await saveTestProduct(database, { code: 'O-310', name: 'ごま油' });
  await saveTestOrder(database, null, {
    date: '2027-04-01',
    lines: [{ productCode: 'V-110', productName: '米酢' }],
  });
  await saveTestOrder(database, null, { date: '2027-04-02', lines: [{ productCode: 'A-01' }] });
  await saveTestOrder(database, null, {
    date: '2027-04-03',
    lines: [{ productCode: '', productName: '黒酢' }],
  });

  const suggestions = await readProducts(suggestProducts, '酢');

  expect(suggestions.map((product) => product.productName)).toEqual([
    '黒酢',
    'ゆずぽん酢',
    '米酢',
    '未使用の酢',
  ]);
});

test("lists a customer's products by frequency, each with its price on that customer's last sale", async () => {
  const customerId = await saveTestCustomer(database);
  await saveTestOrder(database, customerId, { date: '2027-04-07', lines: [{ unitPrice: 1100 }] });
  await saveTestOrder(database, customerId, { date: '2027-04-01', lines: [{ unitPrice: 1150 }] });
  await saveTestOrder(database, customerId, { date: '2027-04-08', lines: [{ productCode: 'V-110' }] });
  await saveTestOrder(database, customerId, { kind: 'return', lines: [{ unitPrice: 500 }] });
  await saveTestOrder(database, null, { lines: [{ unitPrice: 900 }] });

  expect(
    await database.runRead((executor) => listCustomerProducts(executor, customerId, '2027-04-14')),
  ).toMatchObject([{ productCode: 'A-01', unitPrice: 1100 }, { productCode: 'V-110' }]);
});

test('editing the master leaves orders unchanged', async () => {
  await saveTestProduct(database);
  const orderId = await saveTestOrder(database, null);

  await saveTestProduct(database, { previousCode: 'A-01', name: '新名称', unitPrice: 1 });

  expect(await database.runRead((executor) => findOrder(executor, orderId))).toMatchObject({
    lines: [{ productName: 'ゆずぽん酢', unitPrice: 1200 }],
  });
});

test('a rebuild gives the same derived data as any sequence of saves, edits and deletions', async () => {
  const lineArbitrary = fc.record({
    productCode: fc.constantFrom('A-01', 'ａ－０１', '007', ''),
    productName: fc.constantFrom('米酢', '100'),
    unitPrice: fc.nat(999),
  });
  const changeArbitrary = fc.record({
    action: fc.constantFrom('create', 'edit', 'delete'),
    lines: fc.array(lineArbitrary, { minLength: 1, maxLength: 3 }),
  });

  async function readDerivedData(executor: Executor) {
    return [
      await executor.select().from(orders).orderBy(orders.id),
      await executor.select().from(products),
      await executor
        .select()
        .from(orderedProducts)
        .orderBy(orderedProducts.productCode, orderedProducts.productName),
    ];
  }

  const property = fc.asyncProperty(fc.array(changeArbitrary, { maxLength: 9 }), async (changes) => {
    database = await createTestDatabase();
    await saveTestProduct(database);
    const orderIds: string[] = [];
    for (const [changeIndex, { action, lines }] of changes.entries()) {
      const id = action === 'create' ? undefined : orderIds.pop();
      if (action === 'delete' && id) await runWrite(database, deleteOrder, id);
      else orderIds.push(await saveTestOrder(database, null, { id, lines, date: `2027-04-1${changeIndex}` }));
    }
    const expected = await database.runRead(readDerivedData);
    await database.runTransaction((executor) => executor.update(orders).set({ total: 0 }));

    await database.runTransaction(rebuildDerivedOrderData);

    expect(await database.runRead(readDerivedData)).toEqual(expected);
  });
  await fc.assert(property, { seed: 1, numRuns: 25 });
});
