/** Returns whether `text` has at most `maxLength` Unicode code points. */
export function isWithinLength(text: string, maxLength: number): boolean {
  // A code point is one or two UTF-16 units, so only lengths between the two bounds need counting.
  if (text.length <= maxLength) return true;
  return text.length <= maxLength * 2 && [...text].length <= maxLength;
}

/** Joins the non-empty `parts` with the middle dot used in row subtitles. */
export function joinDetails(parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
