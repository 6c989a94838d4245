import { defineScene } from './defineScene';
import { openFirstCustomer } from './navigation';

const UNFINISHED_RUN_PATTERN = /^月末の集金.*3\/8$/;
const TEMPLATE_PATTERN = /^月末の集金.*(8 customers|顧客 8件)$/;

/** Defines a scene that starts on the action lists screen. */
const defineListScene: typeof defineScene = (name, dataSet, openScene) =>
  defineScene(name, dataSet, async (preview, t) => {
    await preview.tapButton(t('dashboard.shortcuts.actionLists'));
    await openScene?.(preview, t);
  });

defineListScene('action-lists-empty', 'empty');

for (const dataSet of ['sample', 'limits'] as const) {
  defineListScene(`action-lists-${dataSet}`, dataSet);
  defineListScene(`action-run-${dataSet}`, dataSet, (preview) => preview.tapButton(UNFINISHED_RUN_PATTERN));
  defineListScene(`action-template-${dataSet}`, dataSet, (preview) => preview.tapButton(TEMPLATE_PATTERN));
}

defineListScene('action-run-finished-menu', 'sample', async (preview, t) => {
  await preview.tapButton(/8\/8$/);
  await preview.tapButton(t('common.more'));
});

defineListScene('action-template-new', 'empty', (preview, t) =>
  preview.tapButton(t('actionLists.template.add')),
);

defineListScene('action-template-picker', 'sample', async (preview, t) => {
  await preview.tapButton(TEMPLATE_PATTERN);
  await preview.tapButton(t('actionLists.template.chooseCustomers'));
});

defineScene('action-run-on-dashboard', 'sample', (preview) =>
  preview.getControl('button', UNFINISHED_RUN_PATTERN).scrollIntoViewIfNeeded(),
);

defineScene('action-lists-customer-tab', 'sample', async (preview, t) => {
  await openFirstCustomer(preview, t);
  await preview.tapControl('tab', t('customers.tabs.actionLists'));
  await preview.getText(t('actionLists.history')).scrollIntoViewIfNeeded();
});
