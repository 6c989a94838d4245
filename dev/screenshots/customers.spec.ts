import { defineScene } from './defineScene';
import { openFirstCustomer } from './navigation';

for (const dataSet of ['sample', 'empty', 'limits'] as const) {
  defineScene(`customer-list-${dataSet}`, dataSet, (preview, t) =>
    preview.tapControl('tab', t('shell.tabs.customers')),
  );
}

defineScene('customer-list-no-match', 'sample', async (preview, t) => {
  await preview.tapControl('tab', t('shell.tabs.customers'));
  await preview.enterText(t('customers.searchPlaceholder'), 'ぴざ');
});

defineScene('customer-list-error', 'sample', async (preview, t) => {
  await preview.injectSqlFault('order by "customers"."sort_key"');
  await preview.tapControl('tab', t('shell.tabs.customers'));
});

defineScene('customer-list-sort', 'sample', async (preview, t) => {
  await preview.tapControl('tab', t('shell.tabs.customers'));
  await preview.tapButton(t('customers.sort'));
});

defineScene('customer-detail-sample', 'sample', openFirstCustomer);
defineScene('customer-detail-limits', 'limits', openFirstCustomer);

for (const [name, buttonKey] of [
  ['customer-detail-expanded', 'customers.summary.showDetails'],
  ['customer-plan-sheet', 'customers.summary.nextVisit'],
  ['customer-delete-sheet', 'customers.deletion.action'],
  ['customer-form-edit', 'common.edit'],
  ['activity-form', 'activities.log'],
] as const) {
  defineScene(name, 'sample', async (preview, t) => {
    await openFirstCustomer(preview, t);
    await preview.tapButton(new RegExp(t(buttonKey)));
  });
}

for (const tabName of ['activities', 'orders', 'tasks', 'documents', 'actionLists'] as const) {
  defineScene(`customer-empty-${tabName}`, 'empty', async (preview, t) => {
    await preview.tapButton(t('dashboard.addFirstCustomer'));
    await preview.enterText(t('customers.fields.name'), '田中青果');
    await preview.tapControl('radio', t('customers.statuses.prospect'));
    await preview.tapButton(t('common.save'));
    await preview.getControl('heading', '田中青果').waitFor();
    await preview.tapControl('tab', t(`customers.tabs.${tabName}`));
  });
}

defineScene('customer-call-offer', 'sample', async (preview, t) => {
  await openFirstCustomer(preview, t);
  await preview.tapButton(t('customers.call'));
  await preview.getText(t('activities.callOffer.title')).waitFor();
});

defineScene('customer-form-invalid', 'empty', async (preview, t) => {
  await preview.tapButton(t('dashboard.addFirstCustomer'));
  await preview.enterText(t('customers.fields.phone'), '代表に確認');
  await preview.tapButton(t('common.save'));
});

defineScene('customer-form-save-failed', 'sample', async (preview, t) => {
  await preview.tapControl('tab', t('shell.tabs.customers'));
  await preview.tapButton(t('customers.add'));
  await preview.enterText(t('customers.fields.name'), '田中青果');
  await preview.injectSqlFault('^insert');
  await preview.tapButton(t('common.save'));
});

defineScene('customer-form-draft', 'empty', async (preview, t) => {
  await preview.tapButton(t('dashboard.addFirstCustomer'));
  await preview.enterText(t('customers.fields.name'), '田中青果');
  await preview.page.reload();
  await preview.tapButton(t('dashboard.addFirstCustomer'));
});

defineScene('customer-form-discard', 'empty', async (preview, t) => {
  await preview.tapButton(t('dashboard.addFirstCustomer'));
  await preview.enterText(t('customers.fields.name'), '田中青果');
  await preview.tapButton(t('common.close'));
});
