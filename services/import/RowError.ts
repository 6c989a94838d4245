import type { TFunction } from 'i18next';
import type { z } from 'zod';

import type { TranslationKey } from '@/i18n/types';

import type { FieldTarget } from './columnMapping';
import type { RowIssue } from './ImportPlan';

/** One row cannot be imported. Its `message` is already translated. */
export class RowError extends Error {}

/** Runs `processRow`, and appends a `RowError` that it throws to `errors`. */
export function collectRowError(errors: RowIssue[], rowNumber: number, processRow: () => void): void {
  try {
    processRow();
  } catch (error) {
    if (!(error instanceof RowError)) throw error;
    errors.push({ rowNumber, message: error.message });
  }
}

/** Validates `values` with the schema of the record's form. `targetsByField` names the field in the `RowError`. */
export function validateRecord<Output>(
  schema: z.ZodType<Output>,
  values: unknown,
  t: TFunction,
  targetsByField: Record<string, FieldTarget> = {},
): Output {
  const result = schema.safeParse(values);
  if (result.success) return result.data;
  const messages = result.error.issues.map(({ path, message }) => {
    const target = targetsByField[String(path[0])] ?? (path[0] as FieldTarget);
    return `${t(`transfer.targets.${target}`)}: ${t(message as TranslationKey)}`;
  });
  throw new RowError(messages.join('\n'));
}
