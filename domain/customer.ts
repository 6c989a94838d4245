import { z } from 'zod';

import { createCustomValuesSchema, type CustomValueMap, type LabeledCustomValue } from './customField';
import {
  convertEmptyToNull,
  isoDateSchema,
  longTextSchema,
  nameSchema,
  shortTextSchema,
  withMessage,
} from './fieldSchemas';
import { isValidPhoneNumber, normalizePhoneNumber } from './phoneNumber';
import { VISIT_INTERVALS } from './visitPlan';

export const CUSTOMER_STATUSES = ['ongoing', 'prospect', 'suspended'] as const;
export type CustomerStatus = (typeof CUSTOMER_STATUSES)[number];

export const CUSTOMER_SORTS = ['kana', 'lastVisit', 'nextVisit'] as const;
export type CustomerSort = (typeof CUSTOMER_SORTS)[number];

const phoneSchema = z
  .string()
  .transform(normalizePhoneNumber)
  .refine((phone) => phone === '' || isValidPhoneNumber(phone), withMessage('validation.invalidPhone'));

export const customerFieldsSchema = z.object({
  name: nameSchema,
  kana: shortTextSchema,
  status: z.enum(CUSTOMER_STATUSES),
  phone: phoneSchema.transform(convertEmptyToNull),
  address: shortTextSchema.transform(convertEmptyToNull),
  notes: longTextSchema.transform(convertEmptyToNull),
  nextVisitDate: isoDateSchema.nullable(),
  visitInterval: z.enum(VISIT_INTERVALS).nullable(),
});

export type CustomerFields = z.output<typeof customerFieldsSchema>;
export type CustomerFormValues = z.input<typeof customerFieldsSchema> & {
  customValues: Partial<CustomValueMap>;
};
export type CustomerInput = CustomerFields & { customValues: CustomValueMap };

export function createCustomerSchema(
  customFields: LabeledCustomValue[],
): z.ZodType<CustomerInput, CustomerFormValues> {
  return customerFieldsSchema.extend({ customValues: createCustomValuesSchema(customFields) });
}

/** Returns the form values of `customer`, or those of a new customer when it is null. */
export function toCustomerFormValues(
  customer: CustomerFields | null,
  customValues: LabeledCustomValue[],
): CustomerFormValues {
  return {
    name: customer?.name ?? '',
    kana: customer?.kana ?? '',
    status: customer?.status ?? 'ongoing',
    phone: customer?.phone ?? '',
    address: customer?.address ?? '',
    notes: customer?.notes ?? '',
    nextVisitDate: customer?.nextVisitDate ?? null,
    visitInterval: customer?.visitInterval ?? null,
    customValues: Object.fromEntries(
      customValues.map(({ fieldId, type, value }) => [fieldId, value ?? (type === 'date' ? null : '')]),
    ),
  };
}
