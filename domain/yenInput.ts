import { z } from 'zod';

import type { TranslationKey } from '@/i18n/types';

import { withMessage } from './fieldSchemas';
import { parseDecimalInput } from './numberInput';

/** Parses typed text as a whole number of yen from 0 to `maxAmount`. */
export function createYenSchema(maxAmount: number, tooLargeKey: TranslationKey): z.ZodType<number, string> {
  return z
    .string()
    .transform((text) => parseDecimalInput(text) ?? '')
    .pipe(z.string().regex(/^\d+$/, withMessage('orders.errors.invalidYen')))
    .transform(Number)
    .pipe(z.number().max(maxAmount, withMessage(tooLargeKey)));
}
