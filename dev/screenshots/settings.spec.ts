import { defineScene } from './defineScene';
import { openSettingsRow } from './navigation';

defineScene('settings-main', 'sample', (preview, t) => preview.tapButton(t('settings.title')));
defineScene('settings-inactivity', 'sample', (preview, t) =>
  openSettingsRow(preview, t, 'settings.inactivityDays'),
);
defineScene('settings-language', 'sample', (preview, t) => openSettingsRow(preview, t, 'settings.language'));
defineScene('custom-fields-empty', 'empty', (preview, t) =>
  openSettingsRow(preview, t, 'settings.customFields'),
);
defineScene('custom-fields-sample', 'sample', (preview, t) =>
  openSettingsRow(preview, t, 'settings.customFields'),
);

defineScene('custom-fields-edit', 'sample', async (preview, t) => {
  await openSettingsRow(preview, t, 'settings.customFields');
  await preview.tapButton(/^担当者 /);
});
