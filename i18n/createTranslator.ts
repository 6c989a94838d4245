import { createInstance, type i18n as Translator } from 'i18next';

import { LANGUAGES, type Language } from '@/constants/languages';
import { formatNumber } from '@/utils/numberFormat';

import { en } from './en';
import { ja } from './ja';

function isSupportedLanguage(languageCode: string): languageCode is Language {
  return LANGUAGES.some((language) => language === languageCode);
}

/** Returns the first supported language in `languageCodes`, or English. */
export function selectLanguage(languageCodes: string[]): Language {
  return languageCodes.find(isSupportedLanguage) ?? 'en';
}

/**
 * Hermes has no Intl.PluralRules, and without it i18next selects `_one` for a count of 1 in every
 * language. Japanese therefore defines both `_one` and `_other`.
 */
export function createTranslator(language: Language): Translator {
  const translator = createInstance();
  translator.init({
    lng: language,
    resources: { en: { translation: en }, ja: { translation: ja } },
    initAsync: false,
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false },
  });
  // The built-in `number` format uses the language's Intl locale, whose output differs between platforms.
  translator.services.formatter?.add('number', formatNumber);
  return translator;
}
