import type { Preview } from '@/test/browser/previewFixture';
import type { TFunction } from 'i18next';

import { defineScene } from './defineScene';

function openOrdersTab(preview: Preview, t: TFunction): Promise<void> {
  return preview.tapControl('tab', t('shell.tabs.orders'));
}

async function startOrder(preview: Preview, t: TFunction): Promise<void> {
  await preview.tapButton(/^田中青果/);
  await preview.tapButton(t('orders.add'));
}

async function repeatLastSale(preview: Preview, t: TFunction): Promise<void> {
  await startOrder(preview, t);
  await preview.tapButton(/^(Same as last time|前回と同じ内容)/);
}

for (const dataSet of ['empty', 'sample', 'limits'] as const) {
  defineScene(`orders-${dataSet}`, dataSet, openOrdersTab);
}

for (const dataSet of ['sample', 'limits'] as const) {
  defineScene(`order-form-${dataSet}`, dataSet, repeatLastSale);

  defineScene(`order-detail-${dataSet}`, dataSet, async (preview, t) => {
    await repeatLastSale(preview, t);
    await preview.tapButton(t('common.save'));
  });

  defineScene(`orders-of-customer-${dataSet}`, dataSet, async (preview, t) => {
    await openOrdersTab(preview, t);
    await preview.tapButton(new RegExp(t('orders.filterByCustomer')));
    await preview.enterText(t('customers.searchPlaceholder'), '田中青果');
    await preview.tapControl('checkbox', /田中青果/);
  });
}

defineScene('orders-customer-tab', 'sample', async (preview, t) => {
  await preview.tapButton(/^田中青果/);
  await preview.tapControl('tab', t('customers.tabs.orders'));
});

defineScene('order-form-new', 'sample', startOrder);

defineScene('order-form-errors', 'empty', async (preview, t) => {
  await openOrdersTab(preview, t);
  await preview.tapButton(t('orders.add'));
  await preview.tapButton(t('common.save'));
});

defineScene('order-product-picker', 'sample', async (preview, t) => {
  await startOrder(preview, t);
  await preview.tapButton(t('products.add'));
});

defineScene('order-line-editor', 'sample', async (preview, t) => {
  await startOrder(preview, t);
  await preview.tapButton(t('products.add'));
  await preview.tapButton(t('products.enterNew'));
  await preview.enterText(t('products.fields.name'), 'どれ');
  await preview.tapButton(t('common.save'));
});

defineScene('order-form-return', 'sample', async (preview, t) => {
  await openOrdersTab(preview, t);
  await preview.tapButton(/ ¥[\d,]+$/);
  await preview.tapButton(t('orders.startReturn'));
});
