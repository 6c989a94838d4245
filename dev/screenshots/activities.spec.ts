import { defineScene } from './defineScene';

defineScene('activity-search-empty', 'empty', (preview, t) =>
  preview.tapButton(t('dashboard.shortcuts.activities')),
);

defineScene('activity-search-sample', 'sample', async (preview, t) => {
  await preview.tapButton(t('dashboard.shortcuts.activities'));
  await preview.enterText(t('activities.searchPlaceholder'), 'さんぷる');
});

defineScene('activity-form-edit-limits', 'limits', async (preview, t) => {
  await preview.tapButton(t('dashboard.shortcuts.activities'));
  await preview.tapButton(/田中青果/);
});

defineScene('activity-customer-picker', 'sample', async (preview, t) => {
  await preview.tapButton(t('dashboard.shortcuts.activities'));
  await preview.tapButton(t('activities.log'));
  await preview.tapButton(t('customers.choose'));
});

defineScene('activity-saved', 'sample', async (preview, t) => {
  await preview.tapButton(t('activities.logVisitTo', { name: '田中青果' }));
  await preview.tapButton(t('common.save'));
});
