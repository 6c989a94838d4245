import { orderLineSchema, orderSchema, type OrderLineValues } from '../order';
import { stepQuantity } from '../orderEntry';

const LINE: OrderLineValues = {
  productCode: 'A-01',
  productName: 'ゆずぽん酢',
  description: '',
  quantity: '1',
  unitPrice: '1200',
};

function listErrors(lines: Partial<OrderLineValues>[]): string[] {
  const result = orderSchema.safeParse({
    customerId: 'customer',
    date: '2027-04-14',
    kind: 'sale',
    note: '',
    lines: lines.map((line) => ({ ...LINE, ...line })),
  });
  return result.error?.issues.map(({ path, message }) => `${path.join('.')}: ${message}`) ?? [];
}

test.each(['１，２００', '¥1,200', '1200円'])('reads the unit price %s as 1200', (unitPrice) => {
  expect(orderLineSchema.parse({ ...LINE, unitPrice }).unitPrice).toBe(1200);
});

test.each([{ productCode: '' }, { productName: '' }, { unitPrice: '0' }, { quantity: '999,999.999' }])(
  'accepts a line with %j',
  (line) => {
    expect(listErrors([line])).toEqual([]);
  },
);

test.each([
  ['unitPrice', '1e3', 'orders.errors.invalidYen'],
  ['unitPrice', '12.5', 'orders.errors.invalidYen'],
  ['unitPrice', '-1', 'orders.errors.invalidYen'],
  ['unitPrice', '', 'orders.errors.invalidYen'],
  ['unitPrice', '1000000000', 'products.errors.unitPriceTooLarge'],
  ['quantity', '0', 'orders.errors.invalidQuantity'],
  ['quantity', '1,5', 'orders.errors.invalidQuantity'],
  ['quantity', '1000000', 'orders.errors.quantityTooLarge'],
  ['quantity', '0.0001', 'orders.errors.quantityTooPrecise'],
])('reports %s "%s" at its field', (field, text, expectedMessage) => {
  expect(listErrors([{}, { [field]: text }])).toEqual([`lines.1.${field}: ${expectedMessage}`]);
});

test('reports a missing product together with a missing price', () => {
  expect(listErrors([{ productCode: ' ', productName: '', unitPrice: '' }])).toEqual([
    'lines.0.unitPrice: orders.errors.invalidYen',
    'lines.0.productName: orders.errors.productRequired',
  ]);
});

test.each([
  [0, 'orders.errors.noLines'],
  [201, 'orders.errors.tooManyLines'],
])('rejects an order of %d lines', (lineCount, expectedMessage) => {
  expect(listErrors(Array(lineCount).fill({}))).toEqual([`lines: ${expectedMessage}`]);
});

test('rejects a total above the limit', () => {
  expect(listErrors([{ quantity: '1000', unitPrice: '100000000' }])).toEqual([
    'lines: orders.errors.totalTooLarge',
  ]);
});

test.each([
  ['1.1', -1, '0.1'],
  ['３', 1, '4'],
  ['', 1, '1'],
  ['1', -1, null],
  ['999999', 1, null],
] as const)('stepping "%s" by %d gives %s', (quantity, step, expected) => {
  expect(stepQuantity(quantity, step)).toBe(expected);
});
