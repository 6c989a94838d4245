import { defineScene } from './defineScene';

const CSV_TEXT = [
  '得意先名,フリガナ,TEL,区分',
  '日の出食堂,ﾋﾉﾃﾞｼｮｸﾄﾞｳ,045-000-7001,A',
  ',,045-000-7002,B',
  'みなと惣菜店,ﾐﾅﾄｿｳｻﾞｲﾃﾝ,450007003,B',
  `${'長い名前'.repeat(26)},,,C`,
].join('\n');

async function openTransferRow(preview, t, labelKey) {
  await preview.tapButton(t('settings.title'));
  await preview.tapButton(t('transfer.title'));
  if (labelKey) await preview.tapButton(t(labelKey));
}

async function chooseFile(preview, t, text = CSV_TEXT) {
  await openTransferRow(preview, t, 'transfer.importTitles.customers');
  const fileChooser = preview.page.waitForEvent('filechooser');
  await preview.tapButton(t('transfer.chooseFile'));
  await (
    await fileChooser
  ).setFiles({ name: '得意先一覧.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
}

defineScene('transfer-main', 'sample', openTransferRow);
defineScene('transfer-export-customers', 'sample', (preview, t) =>
  openTransferRow(preview, t, 'transfer.exports.customers'),
);
defineScene('transfer-export-period', 'sample', (preview, t) =>
  openTransferRow(preview, t, 'transfer.exports.orderLines'),
);
defineScene('transfer-import-source', 'empty', (preview, t) =>
  openTransferRow(preview, t, 'transfer.importTitles.products'),
);
defineScene('transfer-import-refused', 'empty', (preview, t) => chooseFile(preview, t, 'PK\x03\x04'));
defineScene('transfer-import-no-header', 'empty', (preview, t) =>
  chooseFile(preview, t, '日の出食堂,045-000-7001'),
);
defineScene('transfer-import-preview', 'sample', chooseFile);

defineScene('transfer-import-mapping', 'sample', async (preview, t) => {
  await chooseFile(preview, t);
  await preview.tapButton(/^区分/);
});

defineScene('transfer-import-problem', 'sample', async (preview, t) => {
  await chooseFile(preview, t);
  await preview.tapButton(new RegExp(`^${t('transfer.rowNumber', { number: 3 })}`));
});

defineScene('transfer-import-result', 'sample', async (preview, t) => {
  await chooseFile(preview, t);
  await preview.tapButton(t('transfer.submit.customers', { count: 2 }));
  await preview.getText(t('transfer.result.title')).waitFor();
});
