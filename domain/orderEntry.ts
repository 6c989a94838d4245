import Big from 'big.js';

import { parseDecimalInput } from './numberInput';
import { quantitySchema, type OrderLineInput, type OrderLineValues } from './order';
import { calculateLineAmount } from './orderAmount';
import { getProductKey, unitPriceSchema, type PricedProduct, type ProductReference } from './product';

/** Returns the form values of a stored line, or of a new line with quantity 1 for a product. */
export function toLineValues(line: ProductReference & Partial<OrderLineInput>): OrderLineValues {
  return {
    productCode: line.productCode,
    productName: line.productName,
    description: line.description ?? '',
    quantity: line.quantity ?? '1',
    unitPrice: String(line.unitPrice ?? ''),
  };
}

/** Returns the amount of a line as it is typed, or null while its quantity or unit price is invalid. */
export function calculateTypedAmount(line: OrderLineValues): number | null {
  const quantity = quantitySchema.safeParse(line.quantity);
  const unitPrice = unitPriceSchema.safeParse(line.unitPrice);
  return quantity.success && unitPrice.success ? calculateLineAmount(quantity.data, unitPrice.data) : null;
}

/** Adds `step` to a typed quantity, where text that is not a number counts as 0. Returns null if the result is invalid. */
export function stepQuantity(quantityText: string, step: 1 | -1): string | null {
  const quantity = new Big(parseDecimalInput(quantityText) ?? 0).plus(step);
  return quantitySchema.safeParse(quantity.toFixed()).data ?? null;
}

/** Replaces the price of each of `products` that is in `customerProducts` with the customer's last price. */
export function applyCustomerPrices<Product extends PricedProduct & { productKey: string }>(
  products: Product[],
  customerProducts: { productKey: string; unitPrice: number }[],
): Product[] {
  const lastPrices = new Map(customerProducts.map(({ productKey, unitPrice }) => [productKey, unitPrice]));
  return products.map((product) => ({
    ...product,
    unitPrice: lastPrices.get(product.productKey) ?? product.unitPrice,
  }));
}

/** Returns the `candidates` whose product is not on any of `lines`. */
export function excludeProducts<Candidate extends ProductReference>(
  candidates: Candidate[],
  lines: ProductReference[],
): Candidate[] {
  const productKeys = new Set(lines.map(getProductKey));
  return candidates.filter((candidate) => !productKeys.has(getProductKey(candidate)));
}
