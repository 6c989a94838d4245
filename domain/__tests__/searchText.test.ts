import fc from 'fast-check';

import { findSearchMatch } from '../searchMatch';
import { buildSearchKey, normalizeSearchText } from '../searchText';

test.each([
  ['タナカ', 'たなか'],
  ['タナカ', 'ﾀﾅｶ'],
  ['ガッコウ', 'ｶﾞｯｺｳ'],
  ['ガ', 'か゛'],
  ['コーヒー', 'こーひー'],
  ['山田太郎', '山田　太郎'],
  ['abc', 'ＡＢＣ'],
  ['髙﨑', '高崎'],
  ['邊邉', '辺辺'],
  ['齋齊斎', '斉斉斉'],
  ['澤濱𠮷', '沢浜吉'],
  ['葛\u{E0100}飾', '葛飾'],
])('%s and %s have the same key', (firstText, secondText) => {
  expect(normalizeSearchText(firstText)).toBe(normalizeSearchText(secondText));
});

test('voiced and unvoiced kana have different keys', () => {
  expect(normalizeSearchText('かき')).not.toBe(normalizeSearchText('かぎ'));
});

test('a match does not span two fields of a key', () => {
  expect(buildSearchKey(['山田', '中村'])).not.toContain(normalizeSearchText('田中'));
});

describe('findSearchMatch', () => {
  test.each([
    ['新しいﾄﾞﾚｯｼﾝｸﾞを提案', 'どれっしんぐ', 'ﾄﾞﾚｯｼﾝｸﾞ'],
    ['担当は 山田　太郎 さん', '山田太郎', '山田　太郎'],
    ['㈱𠮷田商店', '吉田', '𠮷田'],
  ])('in %s, the query %s marks %s', (text, searchText, expectedMatch) => {
    expect(findSearchMatch(text, searchText).match).toBe(expectedMatch);
  });

  test('a blank query has no match', () => {
    expect(findSearchMatch('田中', ' ')).toBeNull();
  });

  test('the three parts always concatenate to the original text', () => {
    const textArbitrary = fc.string({ unit: 'grapheme' });
    const property = fc.property(textArbitrary, textArbitrary, (prefix, suffix) => {
      const text = `${prefix}田中${suffix}`;
      const { before, match, after } = findSearchMatch(text, '田中');
      expect(before + match + after).toBe(text);
    });

    fc.assert(property, { seed: 1 });
  });
});
