import { buildCustomerSortKey, getIndexSection } from '../customerSortKey';

test.each([
  ['田中青果', 'たなかせいか', 'た'],
  ['後藤商店', 'ｺﾞﾄｳ', 'か'],
  ['パン工房', '', 'は'],
  ['株式会社山田', 'カブシキガイシャ ヤマダ', 'や'],
  ['有限会社佐藤', 'ユウゲンガイシャサトウ', 'さ'],
  ['医療法人港会', 'イリョウホウジンミナトカイ', 'ま'],
  ['㈱さくら', '', 'さ'],
  ['株本商店', 'かぶもと', 'か'],
  ['渡辺', 'わたなべ', 'わ'],
  ['ＡＢＣマート', '', 'A'],
  ['田中青果', '', '#'],
])('%s with kana "%s" is in section %s', (name, kana, expectedSection) => {
  expect(getIndexSection(buildCustomerSortKey(name, kana))).toBe(expectedSection);
});

test.each([
  ['がいあ', 'かとう'],
  ['こーひー', 'こばやし'],
  ['しやく', 'しゃち'],
])('%s sorts before %s, as in a dictionary', (firstKana, secondKana) => {
  expect(buildCustomerSortKey('店', firstKana) < buildCustomerSortKey('店', secondKana)).toBe(true);
});
