import type { Preview } from '@/test/browser/previewFixture';
import type { TFunction } from 'i18next';

import { defineScene } from './defineScene';
import { openSettingsRow } from './navigation';

function openProgress(preview: Preview, t: TFunction): Promise<void> {
  return preview.tapButton(t('dashboard.shortcuts.progress'));
}

async function showList(preview: Preview, label: string): Promise<void> {
  const chip = preview.getControl('radio', new RegExp(label));
  await chip.click();
  await chip.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

for (const dataSet of ['empty', 'sample', 'limits'] as const) {
  defineScene(`progress-${dataSet}`, dataSet, openProgress);
}

defineScene('progress-ranking-limits', 'limits', async (preview, t) => {
  await openProgress(preview, t);
  await showList(preview, t('progress.lists.ranking'));
});

defineScene('progress-no-orders', 'sample', async (preview, t) => {
  await openProgress(preview, t);
  await showList(preview, t('progress.lists.withoutSales'));
});

defineScene('progress-target', 'sample', async (preview, t) => {
  await openProgress(preview, t);
  await preview.tapButton(t('progress.nextPeriod'));
  await preview.tapButton(t('progress.nextPeriod'));
  await preview.tapButton(t('progress.setup.target'));
});

defineScene('progress-setup', 'empty', (preview, t) => preview.tapButton(t('progress.setup.both')));

defineScene('progress-closing-day', 'sample', (preview, t) =>
  openSettingsRow(preview, t, 'progress.closingDay.title'),
);
