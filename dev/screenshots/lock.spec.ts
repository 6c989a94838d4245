import { defineScene } from './defineScene';

const PASSCODE = '2580';

async function enterDigits(preview, digits) {
  for (const digit of digits) await preview.tapButton(digit);
}

async function openSetup(preview, t) {
  await preview.tapButton(t('settings.title'));
  await preview.tapControl('switch', t('lock.enable'));
}

async function enableLock(preview, t) {
  await openSetup(preview, t);
  await enterDigits(preview, PASSCODE);
  await preview.tapButton(t('lock.next'));
  await enterDigits(preview, PASSCODE);
  await preview.tapButton(t('common.save'));
  await preview.getText(t('lock.enabled')).waitFor();
}

defineScene('lock-setup', 'empty', openSetup);
defineScene('lock-settings', 'empty', enableLock);

defineScene('lock-disable', 'empty', async (preview, t) => {
  await enableLock(preview, t);
  await preview.getText(t('lock.enabled')).waitFor({ state: 'hidden' });
  await preview.tapControl('switch', t('lock.enable'));
});

defineScene('lock-screen', 'empty', async (preview, t) => {
  await enableLock(preview, t);
  await preview.page.reload();
  await enterDigits(preview, '25');
});

defineScene('lock-lockout', 'empty', async (preview, t) => {
  await enableLock(preview, t);
  await preview.page.reload();
  await enterDigits(preview, '1111'.repeat(5));
});
