import { expect } from '@playwright/test';

import { test } from './previewFixture';

test('saving scrolls to the first invalid field', async ({ preview }) => {
  await preview.openDataSet('sample', 'en');
  await preview.tapControl('tab', 'Customers');
  await preview.tapButton('Add customer');
  await preview.enterText('席数', 'many');
  await expect(preview.getControl('textbox', 'Name')).not.toBeInViewport();

  await preview.tapButton('Save');

  await expect(preview.getText('This is required.')).toBeInViewport();
});

test('logging a visit with a next date takes 3 taps from the dashboard', async ({ preview }) => {
  await preview.openDataSet('sample', 'en');

  await preview.tapButton('Log visit to 青葉ベーカリー');
  await preview.tapControl('radio', '2 weeks');
  await preview.tapButton('Save');

  await expect(preview.getText('Activity saved')).toBeVisible();
  expect(preview.tapCount).toBe(3);
});
