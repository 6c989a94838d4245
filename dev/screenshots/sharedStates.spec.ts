import type { Preview } from '@/test/browser/previewFixture';

import { defineScene } from './defineScene';

/** Drops the `complete` handler of IndexedDB transactions, so the next commit and every later query stay pending. */
async function suspendCommits(preview: Preview): Promise<void> {
  await preview.page.evaluate(() => {
    Object.defineProperty(IDBTransaction.prototype, 'oncomplete', { value: null, writable: true });
  });
}

defineScene('state-loading', 'sample', async (preview, t) => {
  await preview.tapControl('tab', t('shell.tabs.tasks'));
  await suspendCommits(preview);
  await preview.tapControl('checkbox', '見積書を再送する');
  await preview.tapControl('tab', t('shell.tabs.customers'));
  await preview.getControl('progressbar', t('common.loading')).waitFor();
});

defineScene('state-saving', 'sample', async (preview, t) => {
  await preview.tapButton(t('activities.logVisitTo', { name: '田中青果' }));
  await suspendCommits(preview);
  await preview.tapButton(t('common.save'));
});

for (const [name, labelKey] of [
  ['date-picker', 'customers.fields.nextVisitDate'],
  ['date-time-picker', 'activities.fields.occurredAt'],
] as const) {
  defineScene(name, 'sample', async (preview, t) => {
    await preview.tapButton(t('activities.logVisitTo', { name: '田中青果' }));
    await preview.tapButton(new RegExp(`^${t(labelKey)}`));
  });
}
