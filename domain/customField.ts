import { z } from 'zod';

import { createUniqueNameSchema, isoDateSchema, longTextSchema, withMessage } from './fieldSchemas';
import { parseDecimalInput } from './numberInput';

export const CUSTOM_FIELD_TYPES = ['text', 'number', 'date'] as const;
export type CustomFieldType = (typeof CUSTOM_FIELD_TYPES)[number];

export interface CustomFieldInput {
  label: string;
  type: CustomFieldType;
}

/** Labels are unique because import and export identify a field by its label. */
export function createCustomFieldSchema(
  otherLabels: string[],
): z.ZodType<CustomFieldInput, CustomFieldInput> {
  return z.object({
    label: createUniqueNameSchema(otherLabels, 'customFields.duplicateLabel'),
    type: z.enum(CUSTOM_FIELD_TYPES),
  });
}

/** Validates a non-empty value and converts it to its stored form. */
export const CUSTOM_VALUE_SCHEMAS: Record<CustomFieldType, z.ZodType<string, string>> = {
  text: longTextSchema,
  number: z
    .string()
    .transform(parseDecimalInput)
    .pipe(z.string(withMessage('validation.invalidNumber'))),
  date: isoDateSchema,
};

/** One custom field with a customer's value. */
export interface LabeledCustomValue extends CustomFieldInput {
  fieldId: string;
  value: string | null;
}

/** Maps field IDs to values. Null means that the field is not set. */
export type CustomValueMap = Record<string, string | null>;

/** Validates the value of each of `fields`. Other keys, such as a deleted field in a draft, are dropped. */
export function createCustomValuesSchema(
  fields: Pick<LabeledCustomValue, 'fieldId' | 'type'>[],
): z.ZodType<CustomValueMap, Partial<CustomValueMap>> {
  const blankAsNullSchema = z
    .string()
    .nullish()
    .transform((value) => value?.trim() || null);
  const entries = fields.map(
    ({ fieldId, type }) => [fieldId, blankAsNullSchema.pipe(CUSTOM_VALUE_SCHEMAS[type].nullable())] as const,
  );
  return z.object(Object.fromEntries(entries));
}
