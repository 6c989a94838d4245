import { screen } from '@testing-library/react-native';

import { saveTestCustomer } from '@/test/builders/customers';
import { saveTestOrder, saveTestProduct } from '@/test/builders/orders';
import { addNewProductLine } from '@/test/orderActions';
import { enterText, pressButton, pressControl } from '@/test/screenActions';
import { createTestApp } from '@/test/testApp';

const LAST_SALE_LINES = [
  { productCode: 'A-01', productName: 'ゆずぽん酢', quantity: '3', unitPrice: 1100 },
  { productCode: 'V-110', productName: '米酢', quantity: '1', unitPrice: 325 },
];

function buildNumberedLines(lineCount: number) {
  return Array.from({ length: lineCount }, (_, lineIndex) => ({
    productCode: '',
    productName: `Item ${lineIndex}`,
    quantity: '1',
    unitPrice: 100,
  }));
}

async function startOrderFromCustomer(): Promise<void> {
  await pressButton(/^田中青果/);
  await pressButton('Add order');
}

/** Opens a new order for a customer with one earlier sale. A-01 costs ¥1,200 in the master. */
async function openNewOrder(lastSaleLines = LAST_SALE_LINES) {
  const app = await createTestApp();
  await saveTestProduct(app.database);
  await saveTestOrder(app.database, await saveTestCustomer(app.database), {
    date: '2027-04-07',
    lines: lastSaleLines,
  });
  await app.launch();
  await startOrderFromCustomer();
  return app;
}

function expectTotal(expected: string): void {
  expect(screen.getByLabelText(/^Total/)).toHaveAccessibleName(`Total · ${expected}`);
}

test('"Same as last time" fills in the lines of the last sale', async () => {
  await openNewOrder();

  await pressButton('Same as last time (Apr 7 · 2 items)');

  expectTotal('2 items, ¥3,625');
});

test('"Same as last time" is replaced by a confirmation once its lines are on the form', async () => {
  await openNewOrder();

  await pressButton(/^Same as last time/);

  expect(screen.queryByRole('button', { name: /^Same as last time/ })).toBeNull();
  expect(screen.getByText('Includes everything from last time.')).toBeOnTheScreen();
});

test('"Same as last time" keeps a line that is already entered', async () => {
  await openNewOrder();
  await pressButton('Add 米酢');
  await enterText('Quantity of 米酢', '0.7');

  await pressButton(/^Same as last time/);

  expectTotal('2 items, ¥3,528');
});

test("a picked product has the customer's last price, and shows the master price", async () => {
  await openNewOrder();
  await pressButton('Add product');
  await enterText('Search code or name', 'ａ－０');

  await pressButton(/^ゆずぽん酢/);

  expectTotal('1 item, ¥1,100');
  expect(screen.getByText('Master ¥1,200')).toBeOnTheScreen();
});

test.each([
  ['Product code', 'v-1'],
  ['Product name', '米'],
])('typing in %s completes a product of a past order', async (label, text) => {
  await openNewOrder();
  await addNewProductLine('', '');

  await enterText(label, text);
  await pressButton('V-110 · 米酢');

  expect(screen.getByRole('button', { name: 'Edit 米酢, ¥325' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Product code')).toHaveProp('defaultValue', 'V-110');
});

test('the steppers change the quantity by one', async () => {
  await openNewOrder();
  await pressButton(/^Same as last time/);

  await pressButton('Decrease ゆずぽん酢');
  await pressButton('Increase 米酢');

  expectTotal('2 items, ¥2,850');
});

test('removing a line keeps the input of the lines after it', async () => {
  await openNewOrder(buildNumberedLines(3));
  await pressButton(/^Same as last time/);
  await enterText('Quantity of Item 2', '5');

  await pressButton('Remove Item 0');
  await pressButton('Increase Item 2');

  expect(screen.getByRole('button', { name: 'Edit Item 1, ¥100' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Edit Item 2, ¥600' })).toBeOnTheScreen();
  expectTotal('2 items, ¥700');
});

test('typing in one line does not re-render the other lines', async () => {
  // Twelve lines, because the path of line 1 is a prefix of the path of line 11.
  await openNewOrder(buildNumberedLines(12));
  await pressButton(/^Same as last time/);
  // Every render of a line gives its title and its input a new style array.
  const elements = [...screen.getAllByText(/^Item \d+$/), ...screen.getAllByLabelText(/^Quantity of/)];
  const previousStyles = elements.map((element) => element.props.style);

  await enterText('Quantity of Item 11', '2');

  const renderedElements = elements.filter((element, index) => element.props.style !== previousStyles[index]);
  expect(renderedElements.map(({ props }) => props['aria-label'] ?? props.children)).toEqual([
    'Item 11',
    'Quantity of Item 11',
  ]);
});

test('"Add to master" registers the product of a line before the order is saved', async () => {
  await openNewOrder();
  await pressButton('Add 米酢');

  await pressButton('Add to master, V-110');

  expect(screen.getByText('1 product added to the master')).toBeOnTheScreen();
  expect(screen.queryByText('unregistered')).toBeNull();
});

test('an order without lines gets a message until a line is added', async () => {
  await openNewOrder();

  await pressButton('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('Add at least one product.');

  await pressButton('Add 米酢');
  expect(screen.queryByRole('alert')).toBeNull();
});

test('an invalid line blocks the save instead of being dropped', async () => {
  await openNewOrder();
  await pressButton(/^Same as last time/);
  await enterText('Quantity of 米酢', '1,5');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a quantity above 0.');
});

test('a total above the limit gets a message until it is corrected', async () => {
  await openNewOrder();
  await addNewProductLine('B-01', '999999999');
  await enterText('Quantity of B-01', '101');

  await pressButton('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('The total can be at most ¥99,999,999,999.');

  await pressButton('Decrease B-01');
  expect(screen.queryByRole('alert')).toBeNull();
});

test('adding lines beyond the limit names the limit', async () => {
  await openNewOrder(buildNumberedLines(200));
  await addNewProductLine('B-01', '100');

  await pressButton(/^Same as last time/);

  expect(screen.getByText('An order holds up to 200 items.')).toBeOnTheScreen();
});

test('a failed save keeps the lines', async () => {
  const app = await openNewOrder();
  await pressButton(/^Same as last time/);
  app.connection.failingSqlPattern = /INSERT INTO "order_lines"/;

  await pressButton('Save');

  expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
  expectTotal('2 items, ¥3,625');
});

test('a draft restores the lines after the process is killed', async () => {
  const app = await openNewOrder();
  await pressButton(/^Same as last time/);

  await app.launch();
  await startOrderFromCustomer();
  await pressButton('Restore draft');

  expect(screen.getByRole('button', { name: 'Edit ゆずぽん酢, ¥3,300' })).toBeOnTheScreen();
  expectTotal('2 items, ¥3,625');
});

describe('changing the customer', () => {
  beforeEach(async () => {
    const app = await openNewOrder([LAST_SALE_LINES[0]]);
    await saveTestCustomer(app.database, { name: '森商店' });
    await pressButton(/^Same as last time/);
  });

  async function selectOtherCustomer(): Promise<void> {
    await pressButton('田中青果');
    await pressControl('checkbox', /森商店/);
  }

  test("replaces the previous customer's price", async () => {
    await selectOtherCustomer();

    expectTotal('1 item, ¥3,600');
  });

  test('keeps a typed price', async () => {
    await pressButton(/^(Edit )?ゆずぽん酢/);
    await enterText('Unit price', '1000');

    await selectOtherCustomer();

    expectTotal('1 item, ¥3,000');
  });
});
