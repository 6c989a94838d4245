const HIRAGANA_TO_KATAKANA_OFFSET = 0x60;
const HIRAGANA_PATTERN = /[ぁ-ゖゝゞ]/g;

const CHARACTER_VARIANTS: Record<string, string> = {
  髙: '高',
  﨑: '崎',
  邊: '辺',
  邉: '辺',
  齋: '斉',
  齊: '斉',
  斎: '斉',
  澤: '沢',
  濱: '浜',
  '𠮷': '吉',
  '‐': '-',
  '–': '-',
  '−': '-',
};
const VARIANT_PATTERN = new RegExp(Object.keys(CHARACTER_VARIANTS).join('|'), 'g');

// Whitespace, zero-width spaces, and variation selectors (U+FE00 to U+FE0F, U+E0100 to U+E01EF).
const IGNORED_PATTERN = /[\s\u200B]|[\uFE00-\uFE0F]|\uDB40[\uDD00-\uDDEF]/g;

/**
 * Returns the key by which text is compared in searches. It ignores kana type, width, letter case,
 * whitespace and common variants of name kanji. Keys are stored, so a change needs a migration.
 */
export function normalizeSearchText(text: string): string {
  if (text === '') return text;
  return text
    .normalize('NFKC')
    .replace(IGNORED_PATTERN, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(HIRAGANA_PATTERN, (kana) =>
      String.fromCharCode(kana.charCodeAt(0) + HIRAGANA_TO_KATAKANA_OFFSET),
    )
    .replace(VARIANT_PATTERN, (variant) => CHARACTER_VARIANTS[variant] ?? variant);
}

/** Returns one key for several fields. A query never contains a line feed, so no match spans two fields. */
export function buildSearchKey(fields: (string | null)[]): string {
  return fields.map((field) => normalizeSearchText(field ?? '')).join('\n');
}
