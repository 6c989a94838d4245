import { toHiragana } from 'wanakana';

import { normalizeSearchText } from './searchText';

const KANA_SECTIONS = ['あ', 'か', 'さ', 'た', 'な', 'は', 'ま', 'や', 'ら', 'わ'] as const;
export const INDEX_SECTIONS = [...KANA_SECTIONS, 'A', '#'] as const;
export type IndexSection = (typeof INDEX_SECTIONS)[number];

// The first character of a sort key orders the scripts.
const KANA_PREFIX = '1';
const LATIN_PREFIX = '2';
const NO_READING_PREFIX = '3';

/** The number of leading characters of a sort key that determine its section. */
export const SECTION_KEY_LENGTH = 2;

const LEGAL_FORM_PATTERN =
  /^((株式|有限|合同|合資|合名)会社|(医療|学校|社会福祉|(一般|公益)(社団|財団))法人|[(（][株有同医][)）]|[㈱㈲])\s*(?=.)/;
const LEGAL_FORM_READING_PATTERN =
  /^((カブシキ|ユウゲン|ゴウドウ|ゴウシ|ゴウメイ)[カガ]イシ[ャヤ]|(イリ[ョヨ]ウ|ガッコウ|シャカイフクシ|(イッパン|コウエキ)(シャダン|ザイダン))ホウジン|\(?(カブ?|ユウ?|イ)\))(?=.)/;

const SMALL_KANA_PATTERN = /[ぁぃぅぇぉっゃゅょゎ]/g;

/** Returns `name` without a leading legal form such as 株式会社 or ㈱. */
export function removeLegalForm(name: string): string {
  return name.replace(LEGAL_FORM_PATTERN, '');
}

/** Reduces a reading to dictionary order: long vowels spelled out, no voicing marks, no small kana. */
function toDictionaryKana(reading: string): string {
  return (
    toHiragana(reading, { passRomaji: true })
      .normalize('NFD')
      .replace(/[\u3099\u309A]/g, '')
      // Each small kana directly precedes its full-size form in Unicode.
      .replace(SMALL_KANA_PATTERN, (kana) => String.fromCharCode(kana.charCodeAt(0) + 1))
  );
}

/** Returns a key whose binary order is kana order, then Latin names, then names without a reading. */
export function buildCustomerSortKey(name: string, kana: string): string {
  const reading = normalizeSearchText(removeLegalForm(kana || name)).replace(LEGAL_FORM_READING_PATTERN, '');
  if (/^[ァ-ヴ]/.test(reading)) return `${KANA_PREFIX}${toDictionaryKana(reading)} ${reading}`;
  if (/^[a-z]/.test(reading)) return LATIN_PREFIX + reading;
  return NO_READING_PREFIX + reading;
}

export function getIndexSection(sortKey: string): IndexSection {
  if (sortKey.startsWith(LATIN_PREFIX)) return 'A';
  if (sortKey.startsWith(NO_READING_PREFIX)) return '#';
  return KANA_SECTIONS.findLast((section) => section <= sortKey.charAt(1)) ?? 'あ';
}
