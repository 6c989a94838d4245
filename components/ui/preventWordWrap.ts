const NO_BREAK_SPACE = '\u00A0';

/** Replaces the spaces of `text` with no-break spaces, so that a phrase such as `Next Apr 24` wraps as a whole. */
export function preventWordWrap(text: string): string {
  return text.replaceAll(' ', NO_BREAK_SPACE);
}
