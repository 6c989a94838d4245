import { enterText, openTab, pressButton, pressControl } from './screenActions';

/** Opens a new order from the Orders tab and chooses the customer. */
export async function startOrder(customerName = '田中青果'): Promise<void> {
  await openTab('Orders');
  await pressButton('Add order');
  await pressButton('Choose a customer');
  await pressControl('checkbox', new RegExp(customerName));
}

/** Adds a line for a product that the app does not know, and leaves its inputs open. */
export async function addNewProductLine(codeOrName: string, unitPrice: string): Promise<void> {
  await pressButton('Add product');
  await enterText('Search code or name', codeOrName);
  await pressButton('Enter a new product');
  await enterText('Unit price', unitPrice);
}
