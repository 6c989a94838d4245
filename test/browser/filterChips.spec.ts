import { expect } from '@playwright/test';

import { test } from './previewFixture';

test.use({ viewport: { width: 320, height: 640 } });

test('a filter chip that another screen selects is scrolled into view', async ({ preview }) => {
  await preview.openDataSet('sample', 'en');

  await preview.tapButton(/^Suspended, /);

  await expect(preview.getControl('radio', /^Suspended/)).toBeInViewport({ ratio: 1 });
});
