import { defineScene } from './defineScene';

async function openSettingsRow(preview, t, labelKey) {
  await preview.tapButton(t('settings.title'));
  await preview.tapButton(new RegExp(`^${t(labelKey)}`));
}

defineScene('settings-main', 'sample', (preview, t) => preview.tapButton(t('settings.title')));
defineScene('settings-inactivity', 'sample', (preview, t) =>
  openSettingsRow(preview, t, 'settings.inactivityDays'),
);
defineScene('settings-language', 'sample', (preview, t) => openSettingsRow(preview, t, 'settings.language'));
defineScene('custom-fields-empty', 'empty', (preview, t) =>
  openSettingsRow(preview, t, 'customFields.title'),
);
defineScene('custom-fields-sample', 'sample', (preview, t) =>
  openSettingsRow(preview, t, 'customFields.title'),
);

defineScene('custom-fields-edit', 'sample', async (preview, t) => {
  await openSettingsRow(preview, t, 'customFields.title');
  await preview.tapButton(/^担当者 /);
});
