import Big from 'big.js';

// Shift_JIS stores the yen sign in the backslash byte.
const CURRENCY_MARK_PATTERN = /^[¥\\]\s*|\s*円$/g;
const DECIMAL_PATTERN = /^-?(([1-9]\d{0,2}(,\d{3})+|\d+)(\.\d*)?|\.\d+)$/;
const MAX_INPUT_LENGTH = 40;

/**
 * Returns the canonical decimal string for a typed number: `１，２００`, `¥1,200` and `1200円` give `1200`.
 * Returns null for anything else, including exponents (`1e3`) and misplaced commas (`1,5`).
 */
export function parseDecimalInput(text: string): string | null {
  const numberText = text
    .normalize('NFKC')
    .trim()
    .replace(CURRENCY_MARK_PATTERN, '')
    .replace(/^[−ー]/, '-');
  if (numberText.length > MAX_INPUT_LENGTH || !DECIMAL_PATTERN.test(numberText)) return null;
  return new Big(numberText.replace(/,/g, '')).toFixed();
}
