import { screen } from '@testing-library/react-native';

import { saveTestOrder, saveTestProduct } from '@/test/builders/orders';
import { enterText, pressButton, pressControl } from '@/test/screenActions';
import { createTestApp } from '@/test/testApp';

beforeEach(async () => {
  const app = await createTestApp();
  await saveTestProduct(app.database, { code: 'O-310', name: 'ごま油', unitPrice: 1480 });
  await saveTestProduct(app.database, { code: 'V-110', name: '米酢', unitPrice: 460 });
  await saveTestOrder(app.database, null, { lines: [{ productCode: 'A-01' }, { productCode: 'A-02' }] });
  await app.launch();
  await pressButton('Products');
});

async function addProduct(code: string): Promise<void> {
  await pressButton('Add product');
  await enterText('Product code', code);
  await enterText('Product name', '白だし');
  await enterText('Unit price', '780');
  await pressButton('Save');
}

test('search ignores the kana type', async () => {
  await enterText('Search code or name', 'ゴマ');

  expect(screen.getByText('ごま油')).toBeOnTheScreen();
  expect(screen.queryByText('米酢')).toBeNull();
});

test('lists an added product', async () => {
  await addProduct('S-240');

  expect(screen.getByRole('button', { name: /白だし/ })).toHaveTextContent(/S-240.*¥780/);
});

test('rejects a code that is already in the master', async () => {
  await addProduct('ｖ－１１０');

  expect(screen.getByRole('alert')).toHaveTextContent('This code is already in the master.');
});

test('an edit may keep its own code', async () => {
  await pressButton(/米酢/);
  await enterText('Unit price', '480');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: /米酢/ })).toHaveTextContent(/¥480/);
});

test('Undo restores a deleted product', async () => {
  await pressButton(/米酢/);
  await pressButton('Delete product');
  expect(screen.queryByText('米酢')).toBeNull();

  await pressButton('Undo');

  expect(screen.getByText('米酢')).toBeOnTheScreen();
});

test.each([
  ['Add to master, A-01', 'In master 3'],
  ['Add all', 'In master 4'],
])('"%s" under the Unregistered filter gives "%s"', async (buttonName, expectedName) => {
  await pressControl('radio', 'Unregistered 2');

  await pressButton(buttonName);

  expect(screen.getByRole('radio', { name: expectedName })).toBeOnTheScreen();
});
