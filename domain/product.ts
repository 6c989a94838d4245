import { z } from 'zod';

import { MAX_UNIT_PRICE } from '@/constants/limits';

import { nameSchema } from './fieldSchemas';
import { normalizeSearchText } from './searchText';
import { createYenSchema } from './yenInput';

export const unitPriceSchema = createYenSchema(MAX_UNIT_PRICE, 'products.errors.unitPriceTooLarge');

export const productSchema = z.object({ code: nameSchema, name: nameSchema, unitPrice: unitPriceSchema });

export type ProductInput = z.output<typeof productSchema>;

/** How an order line refers to a product. One of the two may be empty. */
export interface ProductReference {
  productCode: string;
  productName: string;
}

export interface PricedProduct extends ProductReference {
  unitPrice: number;
}

/** Returns the key by which codes are compared: `ａ－０１` equals `A-01`. Keys are stored, so a change needs a migration. */
export function normalizeProductCode(code: string): string {
  return code.normalize('NFKC').trim().toLowerCase();
}

/** Identifies a product by its normalized code, or by its name if it has no code. */
export function getProductKey({ productCode, productName }: ProductReference): string {
  // A normalized code never starts with a space, so the two kinds of key cannot collide.
  return normalizeProductCode(productCode) || ` ${normalizeSearchText(productName)}`;
}

export function getProductLabel({ productCode, productName }: ProductReference): string {
  return productName.trim() || productCode.trim();
}

/** Reads `text` as a code if it is one word of ASCII characters with a digit, and otherwise as a name. */
export function parseProductReference(text: string): ProductReference {
  const codeKey = normalizeProductCode(text);
  const isCode = /^[!-~]+$/.test(codeKey) && /\d/.test(codeKey);
  return isCode
    ? { productCode: text.trim(), productName: '' }
    : { productCode: '', productName: text.trim() };
}
