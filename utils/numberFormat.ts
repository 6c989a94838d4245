const MINUS_SIGN = '−';

// One fixed locale, because Intl output for other locales differs between iOS and Android.
const GROUPED_NUMBER_FORMAT = new Intl.NumberFormat('en-US');

/** 1200 becomes `1,200`. */
export function formatNumber(value: number): string {
  return GROUPED_NUMBER_FORMAT.format(value);
}

/** 1200 becomes `¥1,200`, and -1200 becomes `−¥1,200`. */
export function formatYen(amount: number): string {
  return `${amount < 0 ? MINUS_SIGN : ''}¥${formatNumber(Math.abs(amount))}`;
}
