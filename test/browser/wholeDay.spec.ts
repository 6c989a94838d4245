import { expect } from '@playwright/test';

import { test, type Preview } from './previewFixture';

const VISIT_NOTE = '連休分の追加注文をいただいた。';
const COMMENT = '連休前の追加注文が増えています。';

async function countTaps(preview: Preview, runActions: () => Promise<void>): Promise<number> {
  preview.tapCount = 0;
  await runActions();
  return preview.tapCount;
}

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('a whole day from the dashboard stays within its tap counts', async ({ preview }) => {
  await preview.openDataSet('sample', 'en');

  await test.step('a route to a follow-up takes 1 tap', async () => {
    const tapCount = await countTaps(preview, () => preview.tapButton('Route to 田中青果'));

    await expect(preview.page.getByTestId('stand-in-log')).toContainText(/daddr=|google\.navigation:/);
    expect(tapCount).toBe(1);
  });

  await test.step('a routine visit takes 2 taps', async () => {
    const tapCount = await countTaps(preview, async () => {
      await preview.tapButton('Log visit to 田中青果');
      await preview.tapButton('Save');
    });

    await expect(preview.getText('Activity saved')).toBeVisible();
    await expect(preview.getControl('heading', /^Today's follow-ups/)).toBeVisible();
    await expect(preview.getControl('button', 'Log visit to 田中青果')).toBeHidden();
    expect(tapCount).toBe(2);
  });

  await test.step('a visit followed by a repeat order takes 5 taps', async () => {
    const tapCount = await countTaps(preview, async () => {
      await preview.tapButton('Log visit to 青葉ベーカリー');
      await preview.enterText('Content', VISIT_NOTE);
      await preview.tapButton('Save');
      // Until the form closes, the toast on screen is still that of the previous visit.
      await expect(preview.getControl('textbox', 'Content')).toBeHidden();
      await preview.tapButton('Add order');
      await preview.tapButton(/^Same as last time/);
      await preview.tapButton('Save');
    });

    await expect(preview.getText('Order saved')).toBeVisible();
    expect(tapCount).toBe(5);
  });

  const orderTotal = await preview.getControl('heading', /^¥/).innerText();
  await preview.navigateBack();

  await test.step('the schedule shows the routine visit with its next date', async () => {
    await preview.tapButton("See all, Today's follow-ups");
    await preview.tapButton('Next week');

    await expect(preview.getControl('button', '田中青果 Last Apr 14')).toBeVisible();
    await preview.navigateBack();
  });

  await test.step('copying the daily report takes 2 taps', async () => {
    const tapCount = await countTaps(preview, async () => {
      await preview.tapButton('Daily report');
      await preview.enterText('Comment', COMMENT);
      await preview.tapButton('Copy report');
    });

    await expect(preview.getText('Report copied')).toBeVisible();
    const reportText = await preview.page.evaluate(() => navigator.clipboard.readText());
    expect(reportText).toContain('田中青果 (Visit)\n  Next visit: Wed, Apr 21');
    expect(reportText).toContain(`青葉ベーカリー (Visit)\n  ${VISIT_NOTE}`);
    expect(reportText).toContain(`- 青葉ベーカリー: ${orderTotal}`);
    expect(reportText).toContain(`■ Comment\n${COMMENT}`);
    expect(tapCount).toBe(2);
  });
});
