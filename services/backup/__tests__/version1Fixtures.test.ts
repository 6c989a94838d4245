import { readFileSync } from 'node:fs';

import { readSettings } from '@/services/settingsStorage';
import { createTestDevice, readAllRecords, restoreDevice, undoRestore } from '@/test/testDevice';

// Version 1 of the app wrote these files. They represent users' data, so they are never regenerated.
const BACKUP_BYTES = readFileSync('test/fixtures/version1/backup.zip');
const DATABASE_BYTES = readFileSync('test/fixtures/version1/meguri.db');

const EXPECTED_RECORDS = {
  customers: [
    {
      name: '田中青果',
      phone: '+81-45-000-0123',
      notes: '定休日は水曜\n"朝"に訪問, 裏口から',
      lastVisitAt: '2027-04-14T00:41:00.000Z',
    },
  ],
  custom_fields: [{ label: '得意先コード' }],
  custom_values: [{ value: '0012' }],
  activities: [{ content: '新商品を案内' }],
  report_comments: [{ comment: '見積を準備' }],
  orders: [{ date: '2027-04-14', total: 228 }],
  order_lines: [{ quantity: '0.7', unitPrice: 325 }],
  ordered_products: [{ productCode: 'A-01' }],
  products: [{ code: 'A-01', unitPrice: 1200 }],
  sales_targets: [{ amount: 100_000 }],
  task_categories: [{ name: '見積' }],
  tasks: [{ title: 'Send the quote', important: true }],
  action_templates: [{ name: '集金' }],
  action_template_customers: [{ position: 0 }],
  action_runs: [{ name: '集金' }],
  action_run_items: [{ done: false }],
  documents: [{ title: '店長の名刺' }],
  knowledge_entries: [{ title: '白だしの希釈' }],
};

test('a version 1 backup restores its rows, files and settings', async () => {
  const device = await createTestDevice();

  await restoreDevice(device, BACKUP_BYTES);

  expect(await readAllRecords(device)).toMatchObject({
    ...EXPECTED_RECORDS,
    documents: [{ bytes: Buffer.from('田中青果').toString('hex') }],
  });
  expect(await readSettings(device.services.keyValueStore)).toMatchObject({ closingDay: 20 });
});

test('a version 1 database opens with its rows', async () => {
  const device = await createTestDevice(Uint8Array.from(DATABASE_BYTES));

  expect(await readAllRecords(device)).toMatchObject(EXPECTED_RECORDS);
});

test('the last restore in a version 1 database can be undone', async () => {
  const device = await createTestDevice(Uint8Array.from(DATABASE_BYTES));

  await undoRestore(device);

  expect(await readAllRecords(device)).toMatchObject({
    ...EXPECTED_RECORDS,
    customers: [{ name: '浜風ホテル' }],
  });
});
