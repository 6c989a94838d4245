import type { Language } from '@/constants/languages';

const MINUS_SIGN = '−';

/** Shown in place of a figure that cannot be calculated. */
export const NO_VALUE_TEXT = '—';

// One fixed locale, because Intl output for other locales differs between iOS and Android.
const GROUPED_NUMBER_FORMAT = new Intl.NumberFormat('en-US');

// Intl on iOS has no compact notation. Each list is in descending order of size.
const COMPACT_UNITS = {
  ja: [
    { size: 1e12, suffix: '兆' },
    { size: 1e8, suffix: '億' },
    { size: 1e4, suffix: '万' },
  ],
  en: [
    { size: 1e12, suffix: 'T' },
    { size: 1e9, suffix: 'B' },
    { size: 1e6, suffix: 'M' },
    { size: 1e3, suffix: 'K' },
  ],
};
const MIN_COMPACT_VALUE = 10_000;

function getSign(value: number): string {
  return value < 0 ? MINUS_SIGN : '';
}

/** 1200 becomes `1,200`. */
export function formatNumber(value: number): string {
  return GROUPED_NUMBER_FORMAT.format(value);
}

/** 1200 becomes `¥1,200`, and -1200 becomes `−¥1,200`. */
export function formatYen(amount: number): string {
  return `${getSign(amount)}¥${formatNumber(Math.abs(amount))}`;
}

/** Like `formatYen`, with a plus sign for an increase. */
export function formatYenDifference(difference: number): string {
  return `${difference > 0 ? '+' : ''}${formatYen(difference)}`;
}

/** 45 becomes `45.0%`, and null becomes a dash. */
export function formatPercentage(percentage: number | null): string {
  return percentage === null ? NO_VALUE_TEXT : `${getSign(percentage)}${Math.abs(percentage).toFixed(1)}%`;
}

/** 142,000 becomes `14.2万` or `142K`. A value of up to four digits stays exact. */
export function formatCompactNumber(value: number, language: Language): string {
  const magnitude = Math.abs(value);
  // The unit is selected after rounding, so that 999,999 is `1M` and not `1000K`.
  const unit = COMPACT_UNITS[language].find(({ size }) => Number(magnitude.toPrecision(3)) >= size);
  if (!unit || magnitude < MIN_COMPACT_VALUE) return getSign(value) + formatNumber(magnitude);

  const unitCount = magnitude / unit.size;
  return `${getSign(value)}${Number(unitCount.toFixed(unitCount < 100 ? 1 : 0))}${unit.suffix}`;
}
