import { MAX_PHONE_DIGIT_COUNT } from '@/constants/limits';

const SEPARATOR_PATTERN = /[\s()ー‐‑‒–—―−-]+/g;

/** Converts full-width digits to ASCII, and brackets, spaces and dash-like characters to single hyphens. */
export function normalizePhoneNumber(text: string): string {
  return text.normalize('NFKC').replace(SEPARATOR_PATTERN, '-').replace(/^-|-$/g, '');
}

/** Returns whether a normalized `phoneNumber` has a digit and consists of digits, `+` and `-`. */
export function isValidPhoneNumber(phoneNumber: string): boolean {
  const digitCount = phoneNumber.replace(/\D/g, '').length;
  return /^[\d+-]+$/.test(phoneNumber) && digitCount >= 1 && digitCount <= MAX_PHONE_DIGIT_COUNT;
}

/** Returns the digits and `+` of `text` if it can be part of a phone number, and otherwise null. */
export function getDialString(text: string): string | null {
  const phoneNumber = normalizePhoneNumber(text);
  return isValidPhoneNumber(phoneNumber) ? phoneNumber.replace(/-/g, '') : null;
}
