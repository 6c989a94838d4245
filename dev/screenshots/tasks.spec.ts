import type { Preview } from '@/test/browser/previewFixture';

import { defineScene } from './defineScene';
import { openFirstCustomer, openSettingsRow } from './navigation';
import { SAMPLE_OPEN_TASKS } from '../data/taskVocabulary';

/** Defines a scene that starts on the Tasks tab. */
const defineTaskScene: typeof defineScene = (name, dataSet, openScene) =>
  defineScene(name, dataSet, async (preview, t) => {
    await preview.tapControl('tab', t('shell.tabs.tasks'));
    await openScene?.(preview, t);
  });

/** Drags a task's row horizontally by `distance` pixels and keeps the pointer down. */
async function dragTaskRow(preview: Preview, distance: number): Promise<void> {
  const box = await preview.getControl('button', /^サンプルを手配する/).boundingBox();
  if (box === null) throw new Error('The task row has no bounding box');
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  await preview.page.mouse.move(x, y);
  await preview.page.mouse.down();
  await preview.page.mouse.move(x + distance, y, { steps: 10 });
}

for (const dataSet of ['sample', 'empty', 'limits'] as const) {
  defineTaskScene(`task-list-${dataSet}`, dataSet);
  defineScene(`task-categories-${dataSet}`, dataSet, (preview, t) =>
    openSettingsRow(preview, t, 'tasks.categories.title'),
  );
}

for (const dataSet of ['sample', 'empty'] as const) {
  defineScene(`task-stats-${dataSet}`, dataSet, (preview, t) =>
    preview.tapButton(t('dashboard.shortcuts.taskStats')),
  );
}

for (const dataSet of ['sample', 'limits'] as const) {
  defineTaskScene(`task-detail-${dataSet}`, dataSet, (preview) => preview.tapButton(/^見積書を再送する/));
}

defineTaskScene('task-swipe-complete', 'sample', (preview) => dragTaskRow(preview, 130));

defineTaskScene('task-swipe-archived', 'sample', async (preview, t) => {
  await dragTaskRow(preview, -130);
  await preview.page.mouse.up();
  await preview.getText(t('tasks.results.archive')).waitFor();
  await preview.getControl('button', t('tasks.add')).waitFor();
});

defineTaskScene('task-list-archive', 'sample', (preview, t) =>
  preview.tapControl('checkbox', t('tasks.archived')),
);

defineTaskScene('task-list-no-match', 'empty', (preview, t) =>
  preview.tapControl('checkbox', t('tasks.fields.important')),
);

defineTaskScene('task-list-all-done', 'sample', async (preview, t) => {
  await preview.tapControl('checkbox', t('tasks.fields.important'));
  for (const { title } of SAMPLE_OPEN_TASKS.filter((task) => task.important)) {
    await preview.tapControl('checkbox', title);
    await preview.getControl('checkbox', title).waitFor({ state: 'hidden' });
  }
  await preview.tapButton(new RegExp(`^${t('tasks.show')}`));
});

defineTaskScene('task-customer-filter', 'sample', async (preview, t) => {
  await preview.tapButton(t('customers.customer'));
  await preview.tapControl('checkbox', /^石川酒店/);
  await preview.tapButton('石川酒店');
});

defineTaskScene('task-detail-archived', 'sample', async (preview, t) => {
  await preview.tapControl('checkbox', t('tasks.fields.important'));
  await preview.getControl('checkbox', '先月分の集金').waitFor({ state: 'hidden' });
  await preview.tapButton(/^価格改定のご案内/);
  await preview.tapButton(t('tasks.actions.archive'));
});

defineTaskScene('task-category-filter', 'sample', (preview, t) =>
  preview.tapButton(t('tasks.fields.category')),
);

defineScene('task-list-notifications-denied', 'empty', async (preview, t) => {
  await preview.page.evaluate(() => sessionStorage.setItem('notificationPermission', 'denied'));
  await preview.page.reload();
  await preview.tapControl('tab', t('shell.tabs.tasks'));
});

defineTaskScene('task-form-new', 'sample', (preview, t) => preview.tapButton(t('tasks.add')));

defineTaskScene('task-form-errors', 'empty', async (preview, t) => {
  await preview.tapButton(t('tasks.add'));
  await preview.tapControl('radio', t('tasks.repeats.weekly'));
  await preview.tapButton(t('common.save'));
});

defineTaskScene('task-form-done-limits', 'limits', async (preview, t) => {
  await preview.tapButton(/^先月分の集金/);
  await preview.tapButton(t('common.edit'));
  await preview.tapControl('switch', t('tasks.fields.done'));
  await preview.tapControl('radio', t('tasks.repeats.monthEnd'));
});

defineTaskScene('task-detail-done', 'sample', async (preview, t) => {
  await preview.tapButton(/^経費を精算する/);
  await preview.tapButton(t('tasks.actions.complete'));
});

defineScene('task-category-edit', 'sample', async (preview, t) => {
  await openSettingsRow(preview, t, 'tasks.categories.title');
  await preview.tapButton(/^集金/);
});

defineScene('task-category-delete', 'sample', async (preview, t) => {
  await openSettingsRow(preview, t, 'tasks.categories.title');
  await preview.tapButton(/^集金/);
  await preview.tapButton(t('tasks.categories.delete'));
});

defineScene('task-auto-archive', 'sample', (preview, t) =>
  openSettingsRow(preview, t, 'tasks.autoArchive.title'),
);

defineScene('task-customer-tab', 'sample', async (preview, t) => {
  await openFirstCustomer(preview, t);
  await preview.tapControl('tab', t('customers.tabs.tasks'));
});
