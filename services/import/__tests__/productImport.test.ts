import { products } from '@/database/schema';
import { importText } from '@/test/builders/imports';
import { createTestDatabase } from '@/test/testDatabase';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

async function importProducts(rows, overrides) {
  const plan = await importText(database, 'products', `商品コード,商品名,単価\n${rows}`, overrides);
  return { ...plan, products: await database.runRead((executor) => executor.select().from(products)) };
}

test.each(['"\\1,200"', '１２００円', '1200.00'])(
  'reads the price %s and keeps the leading zeros of the code',
  async (price) => {
    expect((await importProducts(`0034,米酢,${price}`)).products).toMatchObject([
      { code: '0034', unitPrice: 1200 },
    ]);
  },
);

test.each([
  ['A-1,米酢,2.5', /^Unit price: /],
  ['A-1,米酢,1,200', /more cells/],
  ['A-1,米酢,12.000', /decimals or thousands/],
  [',米酢,100', /^Product code: /],
  ['4.90123E+12,米酢,100', /rounded/],
])('rejects the row %s', async (row, expectedMessage) => {
  expect(await importProducts(row)).toMatchObject({
    products: [],
    errors: [{ rowNumber: 2, message: expect.stringMatching(expectedMessage) }],
  });
});

test('rejects a repeated code with another price', async () => {
  expect(await importProducts('A-1,米酢,100\nａ－１,米酢,120')).toMatchObject({
    products: [{ unitPrice: 100 }],
    errors: [{ rowNumber: 3 }],
  });
});

test.each([
  [false, 100],
  [true, 120],
])('with updatesExisting %s, a registered code has the price %i', async (updatesExisting, expectedPrice) => {
  await importProducts('A-1,米酢,100');

  expect((await importProducts('ａ－１,米酢,120', { updatesExisting })).products).toMatchObject([
    { code: 'A-1', unitPrice: expectedPrice },
  ]);
});
