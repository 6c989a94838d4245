import { z } from 'zod';

import {
  MAX_DAY_COUNT_SETTING,
  MAX_LONG_TEXT_LENGTH,
  MAX_NAME_LENGTH,
  MAX_SHORT_TEXT_LENGTH,
} from '@/constants/limits';
import type { TranslationKey } from '@/i18n/types';
import { isWithinLength } from '@/utils/text';

import { parseDecimalInput } from './numberInput';
import { normalizeSearchText } from './searchText';

/** Returns zod error parameters whose message is a translation key. `FieldFrame` translates it. */
export function withMessage(key: TranslationKey): { message: string } {
  return { message: key };
}

export function convertEmptyToNull(text: string): string | null {
  return text === '' ? null : text;
}

function createTextSchema(maxLength: number, tooLongKey: TranslationKey): z.ZodString {
  return (
    z
      .string()
      // SQLite bindings end a string at the first NUL, which would drop the rest of the text.
      .overwrite((text) => text.replaceAll('\0', ''))
      .trim()
      .refine((text) => isWithinLength(text, maxLength), withMessage(tooLongKey))
  );
}

export const optionalNameSchema = createTextSchema(MAX_NAME_LENGTH, 'validation.nameTooLong');
export const nameSchema = optionalNameSchema.min(1, withMessage('validation.required'));
export const shortTextSchema = createTextSchema(MAX_SHORT_TEXT_LENGTH, 'validation.shortTextTooLong');
export const longTextSchema = createTextSchema(MAX_LONG_TEXT_LENGTH, 'validation.longTextTooLong');

/** A required name that differs from each of `otherNames` when compared as in searches. */
export function createUniqueNameSchema(otherNames: string[], duplicateKey: TranslationKey): z.ZodString {
  const otherKeys = otherNames.map(normalizeSearchText);
  return nameSchema.refine(
    (name) => !otherKeys.includes(normalizeSearchText(name)),
    withMessage(duplicateKey),
  );
}

export const isoDateSchema = z.iso.date(withMessage('validation.invalidDate'));
export const isoDateTimeSchema = z.iso.datetime({ precision: 3, ...withMessage('validation.invalidDate') });

/** The value of a required customer picker, which is null until a customer is chosen. */
export const requiredCustomerIdSchema = z
  .string()
  .nullable()
  .pipe(z.string(withMessage('validation.customerRequired')));

/** A typed number of days for a setting. */
export const dayCountSchema = z
  .string()
  .transform((text) => Number(parseDecimalInput(text) ?? 0))
  .refine(
    (dayCount) => Number.isInteger(dayCount) && dayCount >= 1 && dayCount <= MAX_DAY_COUNT_SETTING,
    withMessage('validation.invalidDayCount'),
  );
