import { screen } from '@testing-library/react-native';

import { deleteCustomer } from '@/database/repositories/customers';
import { saveTestCustomer } from '@/test/builders/customers';
import { saveTestOrder } from '@/test/builders/orders';
import { enterText, openTab, pressButton } from '@/test/screenActions';
import { createTestApp } from '@/test/testApp';
import { runWrite } from '@/test/testDatabase';

async function openSavedOrder({ isCustomerDeleted = false } = {}): Promise<void> {
  const app = await createTestApp();
  const customerId = await saveTestCustomer(app.database);
  await saveTestOrder(app.database, customerId, { lines: [{ quantity: '3', unitPrice: 1200 }] });
  if (isCustomerDeleted) await runWrite(app.database, deleteCustomer, customerId);
  await app.launch();
  await openTab('Orders');
  await pressButton(/ゆずぽん酢/);
}

test('shows the edited description, price and note', async () => {
  await openSavedOrder();
  await pressButton('Edit');
  await pressButton(/^Edit ゆずぽん酢/);

  await enterText('Description', 'ケース納品');
  await enterText('Unit price', '1000円');
  await enterText('Note', '午前中に納品');
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: '¥3,000' })).toBeOnTheScreen();
  expect(screen.getByText('ケース納品')).toBeOnTheScreen();
  expect(screen.getByText('午前中に納品')).toBeOnTheScreen();
});

test('leaving the form after only adding a line asks for confirmation', async () => {
  await openSavedOrder();
  await pressButton('Edit');
  await pressButton('Add product');
  await pressButton(/^ゆずぽん酢/);

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('an order of a deleted customer can be edited without choosing a customer', async () => {
  await openSavedOrder({ isCustomerDeleted: true });

  await pressButton('Edit');
  await pressButton('Increase ゆずぽん酢');
  await pressButton('Save');

  expect(screen.getByText('Deleted customer')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: '¥4,800' })).toBeOnTheScreen();
});

test('Undo restores a deleted order', async () => {
  await openSavedOrder();
  await pressButton('Delete');
  expect(screen.getByText('No orders on this day.')).toBeOnTheScreen();

  await pressButton('Undo');

  expect(screen.getByRole('button', { name: /田中青果/ })).toHaveTextContent(/¥3,600/);
});

test('a return starts with the lines of the sale', async () => {
  await openSavedOrder();

  await pressButton('Return items from this order');
  await pressButton('Decrease ゆずぽん酢');
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: '−¥2,400' })).toBeOnTheScreen();
});

test('"Add to master" removes the unregistered badge', async () => {
  await openSavedOrder();

  await pressButton('Add to master, A-01');

  expect(screen.queryByText('unregistered')).toBeNull();
});
