import type { Preview } from '@/test/browser/previewFixture';
import type { TFunction } from 'i18next';

import { defineScene } from './defineScene';

function openProducts(preview: Preview, t: TFunction): Promise<void> {
  return preview.tapButton(t('dashboard.shortcuts.products'));
}

for (const dataSet of ['empty', 'sample', 'limits'] as const) {
  defineScene(`products-${dataSet}`, dataSet, openProducts);

  defineScene(`products-unregistered-${dataSet}`, dataSet, async (preview, t) => {
    await openProducts(preview, t);
    await preview.tapControl('radio', new RegExp(t('products.unregisteredFilter')));
  });
}

defineScene('product-form-duplicate', 'sample', async (preview, t) => {
  await openProducts(preview, t);
  await preview.tapButton(/D-101/);
  await preview.enterText(t('products.fields.code'), 'D-102');
  await preview.tapButton(t('common.save'));
});
