import { defineScene } from './defineScene';

for (const dataSet of ['sample', 'empty', 'limits'] as const) defineScene(`dashboard-${dataSet}`, dataSet);

defineScene('dashboard-tools', 'sample', (preview, t) =>
  preview.getControl('button', t('dashboard.shortcuts.taskStats')).scrollIntoViewIfNeeded(),
);

defineScene('dashboard-needs-action', 'sample', (preview, t) =>
  preview.tapButton(`${t('common.seeAll')}, ${t('dashboard.needsAction')}`),
);

defineScene('startup-error', 'empty', async (preview, t) => {
  await preview.injectSqlFault('PRAGMA');
  await preview.page.reload();
  await preview.getControl('button', t('common.retry')).waitFor();
});
