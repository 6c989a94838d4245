import { defineScene } from './defineScene';
import { openFirstCustomer } from './navigation';
import { drawBusinessCard } from '../data/documentDrawings';

// Chromium's PDF viewer emits no event after its first paint.
const PDF_RENDER_DELAY_MS = 3000;
const CARD = drawBusinessCard('青葉ベーカリー', '仕入担当', ['TEL 045-000-0124'], '#B45309');
const CARD_FILE = { name: '仕入担当の名刺.svg', mimeType: CARD.mimeType, buffer: Buffer.from(CARD.content) };

function openHandbook(preview, t) {
  return preview.tapButton(t('handbook.title'));
}

async function openDocument(preview, t, title) {
  await openHandbook(preview, t);
  await preview.tapButton(title);
}

async function openSourceMenu(preview, t) {
  await openHandbook(preview, t);
  await preview.getText(/^\d+ \/ 10/).waitFor();
  await preview.tapButton(t('handbook.add'));
}

async function pickFile(preview, t, file) {
  await openSourceMenu(preview, t);
  const fileChooser = preview.page.waitForEvent('filechooser');
  await preview.tapButton(t('handbook.pickFile'));
  await (await fileChooser).setFiles(file);
}

/** The open database is in memory, so clearing IndexedDB removes only the files. */
async function deleteStoredFiles({ page }) {
  await page.evaluate(
    () =>
      new Promise((resolve) => {
        const request = indexedDB.open('keyval-store');
        request.onsuccess = () => {
          const transaction = request.result.transaction('keyval', 'readwrite');
          transaction.objectStore('keyval').clear();
          transaction.oncomplete = () => resolve(undefined);
        };
      }),
  );
}

async function openDocumentsTab(preview, t) {
  await openFirstCustomer(preview, t);
  await preview.tapControl('tab', t('customers.tabs.documents'));
}

defineScene('handbook-sample', 'sample', openHandbook);
defineScene('handbook-empty', 'empty', openHandbook);
defineScene('handbook-limit', 'limits', openSourceMenu);
defineScene('handbook-sources', 'sample', openSourceMenu);
defineScene('handbook-customer-tab', 'sample', openDocumentsTab);

defineScene('handbook-no-match', 'sample', async (preview, t) => {
  await openHandbook(preview, t);
  await preview.enterText(t('handbook.searchPlaceholder'), '請求書');
});

defineScene('handbook-camera-denied', 'sample', async (preview, t) => {
  await preview.page.evaluate(() => sessionStorage.setItem('cameraPermission', 'denied'));
  await openSourceMenu(preview, t);
  await preview.tapButton(t('handbook.takePhoto'));
});

defineScene('handbook-missing-files', 'sample', async (preview, t) => {
  await deleteStoredFiles(preview);
  await openHandbook(preview, t);
});

defineScene('document-image', 'sample', (preview, t) => openDocument(preview, t, /夏ギフト見積書/));
defineScene('document-limits', 'limits', (preview, t) => openDocument(preview, t, /店長の名刺/));
defineScene('document-new', 'sample', (preview, t) => pickFile(preview, t, CARD_FILE));

defineScene('document-pdf', 'sample', async (preview, t) => {
  await openDocument(preview, t, /価格表/);
  await preview.page.waitForTimeout(PDF_RENDER_DELAY_MS);
});

defineScene('document-zoomed', 'sample', async (preview, t) => {
  await openDocument(preview, t, /夏ギフト見積書/);
  await preview.tapButton(t('handbook.zoomIn'));
});

defineScene('document-edit', 'sample', async (preview, t) => {
  await openDocument(preview, t, /店長の名刺/);
  await preview.tapButton(t('common.edit'));
});

defineScene('document-delete', 'sample', async (preview, t) => {
  await openDocument(preview, t, /店長の名刺/);
  await preview.tapButton(t('handbook.delete'));
});

defineScene('document-missing-file', 'sample', async (preview, t) => {
  await deleteStoredFiles(preview);
  await openDocument(preview, t, /店長の名刺/);
});

defineScene('document-external', 'empty', async (preview, t) => {
  await pickFile(preview, t, {
    name: '納品予定.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from('品名,数量'),
  });
  await preview.tapButton(t('common.save'));
  await preview.tapButton(/納品予定/);
});
