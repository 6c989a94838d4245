import { expect } from '@playwright/test';

import { test } from './previewFixture';

// A screen shows about 12 rows, and the first page of a list has 50.
const MAX_MOUNTED_ROW_COUNT = 40;

for (const { listName, role, control, rowName } of [
  { listName: 'customer', role: 'tab', control: 'Customers', rowName: / · / },
  { listName: 'task', role: 'tab', control: /^Tasks/, rowName: /\d:\d\d/ },
  { listName: 'activity', role: 'button', control: 'Activities', rowName: / · / },
  { listName: 'product', role: 'button', control: 'Products', rowName: /¥/ },
]) {
  test(`the ${listName} list mounts only the rows near the viewport`, async ({ preview }) => {
    await preview.openDataSet('typical', 'en');
    await preview.tapControl(role, control);
    const rows = preview.page.getByRole('button', { name: rowName });
    await rows.first().hover();

    for (let scrollIndex = 0; scrollIndex < 8; scrollIndex += 1) {
      await preview.page.mouse.wheel(0, 800);
      await preview.page.evaluate(() => new Promise(requestAnimationFrame));
    }

    await expect.poll(() => rows.count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
  });
}

test('the kana index jumps to a section that was not loaded yet', async ({ preview }) => {
  await preview.openDataSet('typical', 'en');
  await preview.tapControl('tab', 'Customers');

  await preview.getControl('slider', 'Section index').getByText('や').click({ force: true });

  await expect(preview.getControl('heading', 'や')).toBeInViewport();
});

test('a search that shrinks a scrolled list shows its first result', async ({ preview }) => {
  await preview.openDataSet('typical', 'en');
  await preview.tapControl('tab', 'Customers');
  await preview.getControl('slider', 'Section index').getByText('や').click({ force: true });
  await expect(preview.getControl('heading', 'や')).toBeInViewport();

  await preview.enterText('Search name, kana or phone', 'ｱｵﾊﾞ');

  await expect(preview.getControl('heading', 'あ')).toBeInViewport();
});
