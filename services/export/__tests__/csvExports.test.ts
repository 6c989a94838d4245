import { saveCustomField } from '@/database/repositories/customFields';
import { createTranslator } from '@/i18n/createTranslator';
import { saveTestActivity, saveTestCustomer } from '@/test/builders/customers';
import { importText } from '@/test/builders/imports';
import { saveTestOrder } from '@/test/builders/orders';
import { createTestDatabase, runWrite, toInstant } from '@/test/testDatabase';

import { CSV_EXPORTERS } from '../csvExports';

const PERIOD = { startDate: '2027-03-01', endDate: '2027-04-30' };

function exportCsv(database, kind, language = 'ja') {
  return database.runRead((executor) =>
    CSV_EXPORTERS[kind](executor, { period: PERIOD, t: createTranslator(language).t }),
  );
}

async function createDatabaseWithCustomFields() {
  const database = await createTestDatabase();
  const fieldIds = [];
  for (const field of [
    { label: '担当者', type: 'text' },
    { label: '住所', type: 'text' },
    { label: '=残高', type: 'number' },
    { label: '更新日', type: 'date' },
  ]) {
    fieldIds.push(await runWrite(database, saveCustomField, field));
  }
  return { database, fieldIds };
}

test.each([
  ['ja', true],
  ['en', true],
  ['ja', false],
])(
  'a customer list exported in %s imports back unchanged (custom fields exist: %s)',
  async (language, hasCustomFields) => {
    const source = await createDatabaseWithCustomFields();
    const customValues = ['@店長', '0012', '-5.5', '2027-10-01'].map((value, fieldIndex) => [
      source.fieldIds[fieldIndex],
      value,
    ]);
    await saveTestCustomer(source.database, {
      name: '=𠮷田, "本店"',
      kana: 'よしだ',
      status: 'suspended',
      phone: '+81-45-000-0123',
      address: "'港区",
      notes: '- 裏口\n\n- 午前',
      nextVisitDate: '2027-05-01',
      visitInterval: 'twoWeeks',
      customValues: Object.fromEntries(customValues),
    });
    await saveTestCustomer(source.database, { name: 'Total' });
    const exportedText = await exportCsv(source.database, 'customers', language);
    const target = hasCustomFields
      ? await createDatabaseWithCustomFields()
      : { database: await createTestDatabase() };

    await importText(target.database, 'customers', exportedText);

    expect(await exportCsv(target.database, 'customers', language)).toBe(exportedText);
  },
);

test("exports the period's order lines with returns as negative amounts", async () => {
  const database = await createTestDatabase();
  const customerId = await saveTestCustomer(database);
  await saveTestOrder(database, customerId, { date: '2027-02-28' });
  await saveTestOrder(database, customerId, { date: '2027-03-31', lines: [{ quantity: '0.5' }] });
  await saveTestOrder(database, null, { date: '2027-04-01', kind: 'return' });

  expect((await exportCsv(database, 'orderLines')).split('\r\n')).toEqual([
    '\uFEFF受注No.,日付,顧客,区分,商品コード,商品名,摘要,数量,単価,金額,受注メモ',
    '1,2027-03-31,田中青果,売上,A-01,ゆずぽん酢,,0.5,1200,600,',
    '2,2027-04-01,削除された顧客,返品,A-01,ゆずぽん酢,,1,1200,-1200,',
    '',
  ]);
});

test('exports activities by local date, with formulas escaped', async () => {
  const database = await createTestDatabase();
  const customerId = await saveTestCustomer(database);
  await saveTestActivity(database, customerId, {
    occurredAt: toInstant('2027-03-01T08:30'),
    content: '=1+1',
  });
  await saveTestActivity(database, customerId, { occurredAt: toInstant('2027-05-01T00:00') });

  expect((await exportCsv(database, 'activities', 'en')).split('\r\n')).toEqual([
    '\uFEFFDate,Time,Customer,Type,Content,Next visit date',
    `2027-03-01,08:30,田中青果,Visit,"'=1+1",`,
    '',
  ]);
});
