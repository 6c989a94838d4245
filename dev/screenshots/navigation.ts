import type { TranslationKey } from '@/i18n/types';
import type { Preview } from '@/test/browser/previewFixture';
import type { TFunction } from 'i18next';

/** Opens the detail of the first generated customer, 田中青果. */
export async function openFirstCustomer(preview: Preview, t: TFunction): Promise<void> {
  await preview.tapControl('tab', t('shell.tabs.customers'));
  await preview.enterText(t('customers.searchPlaceholder'), '045-000-0123');
  await preview.tapButton(/^田中青果/);
}

export async function openSettingsRow(
  preview: Preview,
  t: TFunction,
  labelKey: TranslationKey,
): Promise<void> {
  await preview.tapButton(t('settings.title'));
  await preview.tapButton(new RegExp(`^${t(labelKey)}`));
}
