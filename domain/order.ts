import Big from 'big.js';
import { z } from 'zod';

import { MAX_ORDER_LINE_COUNT, MAX_ORDER_TOTAL, MAX_QUANTITY } from '@/constants/limits';

import {
  convertEmptyToNull,
  isoDateSchema,
  longTextSchema,
  optionalNameSchema,
  requiredCustomerIdSchema,
  shortTextSchema,
  withMessage,
} from './fieldSchemas';
import { parseDecimalInput } from './numberInput';
import { calculateOrderTotal } from './orderAmount';
import { getProductLabel, unitPriceSchema } from './product';

export const ORDER_KINDS = ['sale', 'return'] as const;
export type OrderKind = (typeof ORDER_KINDS)[number];

/** Parses typed text to a canonical decimal string. */
export const quantitySchema = z
  .string()
  .transform((text) => parseDecimalInput(text) ?? '0')
  .refine((quantity) => new Big(quantity).gt(0), withMessage('orders.errors.invalidQuantity'))
  .refine((quantity) => new Big(quantity).lte(MAX_QUANTITY), withMessage('orders.errors.quantityTooLarge'))
  .refine((quantity) => !/\.\d{4}/.test(quantity), withMessage('orders.errors.quantityTooPrecise'));

export const orderLineSchema = z
  .object({
    productCode: optionalNameSchema,
    productName: optionalNameSchema,
    description: shortTextSchema.transform(convertEmptyToNull),
    quantity: quantitySchema,
    unitPrice: unitPriceSchema,
  })
  .refine((line) => getProductLabel(line) !== '', {
    ...withMessage('orders.errors.productRequired'),
    path: ['productName'],
    // Reports the missing product together with an invalid price, not only after the price is corrected.
    when: ({ issues }) => issues.every((issue) => issue.code !== 'invalid_type'),
  });

export const orderSchema = z.object({
  customerId: requiredCustomerIdSchema,
  date: isoDateSchema,
  kind: z.enum(ORDER_KINDS),
  lines: z
    .array(orderLineSchema)
    .min(1, withMessage('orders.errors.noLines'))
    .max(MAX_ORDER_LINE_COUNT, withMessage('orders.errors.tooManyLines'))
    .refine((lines) => calculateOrderTotal(lines) <= MAX_ORDER_TOTAL, {
      ...withMessage('orders.errors.totalTooLarge'),
      when: ({ issues }) => issues.length === 0,
    }),
  note: longTextSchema.transform(convertEmptyToNull),
});

/** For an order whose customer has been deleted, which may be saved without choosing another. */
export const deletedCustomerOrderSchema = orderSchema.extend({ customerId: z.string().nullable() });

export type OrderFormValues = z.input<typeof deletedCustomerOrderSchema>;
export type OrderInput = z.output<typeof deletedCustomerOrderSchema>;
export type OrderLineValues = z.input<typeof orderLineSchema>;
export type OrderLineInput = z.output<typeof orderLineSchema>;

/** Returns the effect on net sales. A return stores a positive total. */
export function getSignedTotal({ kind, total }: { kind: OrderKind; total: number }): number {
  return kind === 'sale' ? total : -total;
}
