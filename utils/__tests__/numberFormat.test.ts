import { formatCompactNumber, formatPercentage, formatYen, formatYenDifference } from '../numberFormat';

test.each([
  [1200, '¥1,200'],
  [-1200, '−¥1,200'],
  [-0, '¥0'],
])('formats %d yen as %s', (amount, expected) => {
  expect(formatYen(amount)).toBe(expected);
});

test.each([
  [164_600, '+¥164,600'],
  [0, '¥0'],
  [-5, '−¥5'],
])('formats the difference %d as %s', (difference, expected) => {
  expect(formatYenDifference(difference)).toBe(expected);
});

test.each([
  [45, '45.0%'],
  [-1.2, '−1.2%'],
  [-0, '0.0%'],
  [null, '—'],
])('formats the percentage %s as %s', (percentage, expected) => {
  expect(formatPercentage(percentage)).toBe(expected);
});

test.each([
  [9999, '9,999', '9,999'],
  [-3600, '−3,600', '−3,600'],
  [86_280, '8.6万', '86.3K'],
  [142_000, '14.2万', '142K'],
  [999_999, '100万', '1M'],
  [-1_234_567_890, '−12.3億', '−1.2B'],
])('abbreviates %d as %s and %s', (value, expectedJapanese, expectedEnglish) => {
  expect(formatCompactNumber(value, 'ja')).toBe(expectedJapanese);
  expect(formatCompactNumber(value, 'en')).toBe(expectedEnglish);
});
