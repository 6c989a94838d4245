import { expect } from '@playwright/test';

import { test, type Preview } from './previewFixture';

async function addNewProductLine(
  preview: Preview,
  name: string,
  unitPrice: string,
  quantity: string,
): Promise<void> {
  await preview.tapButton('Add product');
  await preview.tapButton('Enter a new product');
  await preview.page.getByLabel('Product name').last().fill(name);
  await preview.page.getByLabel('Unit price').last().fill(unitPrice);
  await preview.enterText(`Quantity of ${name}`, quantity);
}

async function expectDashboardResults(preview: Preview): Promise<void> {
  await expect(preview.getControl('heading', "Today's follow-ups 1")).toBeVisible();
  await expect(preview.getControl('button', 'Log visit to 田中青果')).toBeVisible();
  await expect(preview.getControl('button', /¥3,828.*1 order/)).toBeVisible();
}

test('a new user adds a customer, a visit and an order, and the dashboard keeps them after a reload', async ({
  preview,
}) => {
  await preview.openDataSet('empty', 'en');
  await preview.tapButton('Add your first customer');
  await preview.enterText('Name', '田中青果');
  await preview.tapButton('Save');

  await preview.tapButton('Log activity');
  await preview.tapButton(/^Next visit date/);
  // The picker starts on today.
  await preview.tapButton('Done');
  await preview.tapButton('Save');

  await preview.tapButton('Add order');
  await addNewProductLine(preview, 'ゆずぽん酢', '1,200', '3');
  await addNewProductLine(preview, 'トマト', '325', '0.7');
  await preview.tapButton('Save');
  await expect(preview.getControl('heading', 'Items 2')).toBeVisible();
  await preview.navigateBack();
  await preview.navigateBack();

  await expectDashboardResults(preview);
  await preview.page.reload();
  await expectDashboardResults(preview);
});

test("repeating the last order takes 3 taps from the customer's detail", async ({ preview }) => {
  await preview.openDataSet('sample', 'en');
  await preview.tapButton(/^田中青果/);
  await preview.tapControl('tab', 'Orders');
  const lastSaleRow = preview.page.getByRole('button', { name: /^\w{3}, .* ¥[\d,]+$/ }).first();
  const lastSaleTotal = await lastSaleRow.getByText(/^¥/).innerText();
  preview.tapCount = 0;

  await preview.tapButton('Add order');
  await preview.tapButton(/^Same as last time/);
  await preview.tapButton('Save');

  await expect(preview.getText('Order saved')).toBeVisible();
  await expect(preview.getControl('heading', lastSaleTotal)).toBeVisible();
  expect(preview.tapCount).toBe(3);
});
