import { createTranslator, selectLanguage } from '../createTranslator';
import { en } from '../en';
import { ja } from '../ja';

function listPlaceholdersByKey(resources, keyPrefix = '') {
  return Object.entries(resources).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + key, [...new Set(value.match(/{{\w+/g))].sort()]]
      : listPlaceholdersByKey(value, `${keyPrefix}${key}.`),
  );
}

test('Japanese and English have the same keys and placeholders', () => {
  const [japaneseEntries, englishEntries] = [ja, en].map((resources) =>
    listPlaceholdersByKey(resources).filter(([key]) => !key.endsWith('_one')),
  );

  expect(Object.fromEntries(japaneseEntries)).toEqual(Object.fromEntries(englishEntries));
});

test.each([
  [['ja', 'en'], 'ja'],
  [['fr', 'ja'], 'ja'],
  [['fr'], 'en'],
])('the device languages %j select %s', (languageCodes, expectedLanguage) => {
  expect(selectLanguage(languageCodes)).toBe(expectedLanguage);
});

test.each(['A&B <商店>', '$t(common.save)', '{{name}}', '$&'])(
  'interpolates the name %s literally',
  (name) => {
    expect(createTranslator('en').t('customers.routeTo', { name })).toBe(`Route to ${name}`);
  },
);

test.each([
  ['en', '12,345 orders'],
  ['ja', '受注 12,345件'],
] as const)('a count has thousands separators in %s', (language, expectedText) => {
  expect(createTranslator(language).t('progress.orderCount', { count: 12_345 })).toBe(expectedText);
});
