import {
  chooseBackupFile,
  confirmRestore,
  downloadBackup,
  openBackupScreen,
} from '@/test/browser/backupSteps';

import { defineScene } from './defineScene';

const FIXTURE_PATH = 'test/fixtures/version1/backup.zip';

async function openRestorePreview(preview, t) {
  await openBackupScreen(preview, t);
  await chooseBackupFile(preview, t, FIXTURE_PATH);
  await preview.getText(t('backup.previewHint')).waitFor();
}

async function openBackupScreenAfterRestore(preview, t) {
  await openRestorePreview(preview, t);
  await confirmRestore(preview, t);
  await openBackupScreen(preview, t);
  await preview.getText(t('backup.restored.file')).waitFor({ state: 'hidden' });
}

async function openDeletionSheet(preview, t) {
  await preview.tapButton(t('settings.title'));
  await preview.tapButton(t('backup.deletion.action'));
}

/** Suspends the next backup or restore at its first hash. */
function suspendHashing(preview) {
  return preview.page.evaluate(() => {
    crypto.subtle.digest = () => new Promise(() => {});
  });
}

defineScene('backup-advice', 'sample', (preview, t) =>
  preview.getControl('button', t('backup.adviceAction')).scrollIntoViewIfNeeded(),
);
defineScene('backup-settings', 'sample', async (preview, t) => {
  await preview.tapButton(t('settings.title'));
  await preview.getControl('button', t('backup.deletion.action')).scrollIntoViewIfNeeded();
});
defineScene('backup-never', 'empty', openBackupScreen);
defineScene('backup-saved', 'sample', downloadBackup);
defineScene('backup-progress', 'sample', async (preview, t) => {
  await openBackupScreen(preview, t);
  await suspendHashing(preview);
  await preview.tapButton(t('common.share'));
});
defineScene('backup-shared', 'sample', async (preview, t) => {
  await openBackupScreen(preview, t);
  await preview.tapButton(t('common.share'));
  await preview.getText(t('backup.shareQuestion')).waitFor();
});
defineScene('backup-failed', 'sample', async (preview, t) => {
  await openBackupScreen(preview, t);
  await preview.injectSqlFault('group_concat');
  await preview.tapButton(t('common.share'));
});
defineScene('backup-with-undo', 'sample', openBackupScreenAfterRestore);

defineScene('restore-welcome', 'empty');
defineScene('restore-refused', 'empty', (preview, t) =>
  chooseBackupFile(preview, t, {
    name: 'quote.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF'),
  }),
);
defineScene('restore-preview', 'sample', openRestorePreview);
defineScene('restore-confirm', 'sample', async (preview, t) => {
  await openBackupScreenAfterRestore(preview, t);
  await chooseBackupFile(preview, t, FIXTURE_PATH);
  await preview.tapButton(t('backup.restoreActions.file'));
});
defineScene('restore-progress', 'sample', async (preview, t) => {
  await openRestorePreview(preview, t);
  await suspendHashing(preview);
  await confirmRestore(preview, t);
});
defineScene('restore-failed', 'sample', async (preview, t) => {
  await openRestorePreview(preview, t);
  await preview.injectSqlFault('^COMMIT');
  await confirmRestore(preview, t);
  await preview.getText(t('backup.restoreFailed')).waitFor();
});
defineScene('restore-undo', 'sample', async (preview, t) => {
  await openBackupScreenAfterRestore(preview, t);
  await preview.tapButton(new RegExp(`^${t('backup.restoreTitles.undoCopy')}`));
});

defineScene('delete-all-first', 'sample', openDeletionSheet);
defineScene('delete-all-final', 'sample', async (preview, t) => {
  await openDeletionSheet(preview, t);
  await preview.tapButton(t('backup.deletion.continue'));
});
