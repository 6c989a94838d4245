import { expect } from '@playwright/test';

import { test } from './previewFixture';

test('an added photo survives a reload and is shared under its title', async ({ preview, page }) => {
  await preview.openDataSet('empty', 'en');
  const photo = {
    name: 'IMG_0001.jpeg',
    mimeType: 'image/jpeg',
    buffer: await page.screenshot({ type: 'jpeg' }),
  };
  await preview.tapButton('Handbook');
  await preview.tapButton('Add document');
  const fileChooser = page.waitForEvent('filechooser');
  await preview.tapButton('Choose a photo');
  await (await fileChooser).setFiles(photo);
  await preview.enterText('Title', 'Shelf layout');
  await preview.tapButton('Save');
  await expect(preview.getText('1 / 10')).toBeVisible();

  await page.reload();
  await preview.tapButton('Handbook');
  await preview.tapButton(/Shelf layout/);
  const download = page.waitForEvent('download');
  await preview.tapButton('Share');

  expect((await download).suggestedFilename()).toBe('Shelf layout.jpg');
});
