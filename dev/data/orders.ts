import { MAX_ORDER_TOTAL, MAX_UNIT_PRICE } from '@/constants/limits';
import { insertRows } from '@/database/insertRows';
import { rebuildDerivedOrderData } from '@/database/repositories/orderedProducts';
import { buildOrderLineRows, type OrderWithLines } from '@/database/repositories/orders';
import { buildProductRow } from '@/database/repositories/products';
import { getSalesSummary } from '@/database/repositories/salesProgress';
import { saveSalesTarget } from '@/database/repositories/salesTargets';
import { orderLines, orders, products } from '@/database/schema';
import type { OrderKind, OrderLineInput } from '@/domain/order';
import type { ProductInput } from '@/domain/product';
import { getCalendarMonth } from '@/domain/salesPeriod';
import { addIsoMonths, parseIsoDate, type IsoDate } from '@/utils/isoDate';
import { addMinutes } from 'date-fns/addMinutes';

import { extendName, type GeneratedCustomer, type GeneratorContext } from './GeneratorContext';
import {
  LINE_DESCRIPTIONS,
  RETURN_NOTES,
  SALE_NOTES,
  UNREGISTERED_CODE_PREFIX,
  WHOLESALE_PRODUCTS,
} from './productVocabulary';
import { getCyclicItem } from './Random';

// The probability that each of a customer's usual products is on a sale. They add up to four lines.
const LINE_PROBABILITIES = [1, 0.9, 0.9, 0.4, 0.3, 0.3, 0.2];
const RETURN_INTERVAL = 23;
const DISCOUNT_YEN = 20;
const TARGET_MONTH_COUNT = 14;

interface Buyer {
  customer: GeneratedCustomer;
  usualProducts: ProductInput[];
}

function buildProduct(context: GeneratorContext, productIndex: number): ProductInput {
  const { code, name, unitPrice } = getCyclicItem(WHOLESALE_PRODUCTS, productIndex);
  const variantNumber = Math.floor(productIndex / WHOLESALE_PRODUCTS.length);
  if (variantNumber > 0) {
    return { code: `${code}-${variantNumber}`, name: `${name} 規格${variantNumber}`, unitPrice };
  }
  return {
    code,
    name: extendName(context, name),
    unitPrice: context.name === 'limits' ? MAX_UNIT_PRICE : unitPrice,
  };
}

/** Each customer has a discount on the second of its usual products. */
function listUsualProducts(catalog: ProductInput[], customerIndex: number): ProductInput[] {
  return LINE_PROBABILITIES.map((_, productIndex) => {
    const product = getCyclicItem(catalog, customerIndex * 5 + productIndex);
    return productIndex === 1 ? { ...product, unitPrice: product.unitPrice - DISCOUNT_YEN } : product;
  });
}

function buildLine({ random }: GeneratorContext, product: ProductInput, kind: OrderKind): OrderLineInput {
  const maxQuantity = kind === 'return' || product.unitPrice > 2000 ? 2 : 12;
  return {
    productCode: product.code,
    productName: product.name,
    description: random.pickBoolean(0.05) ? random.pickItem(LINE_DESCRIPTIONS) : null,
    quantity: String(random.pickInteger(1, maxQuantity)),
    unitPrice: product.unitPrice,
  };
}

function pickBuyer(context: GeneratorContext, buyers: Buyer[], date: IsoDate): Buyer {
  const startIndex = context.random.pickInteger(0, buyers.length - 1);
  for (let offset = 0; offset < buyers.length; offset += 1) {
    const buyer = getCyclicItem(buyers, startIndex + offset);
    if (date <= buyer.customer.lastContactDate) return buyer;
  }
  // A small data set may have no customer with recent contact.
  return getCyclicItem(buyers, startIndex);
}

function buildOrder(context: GeneratorContext, buyers: Buyer[], orderIndex: number): OrderWithLines {
  const { random, size, workDates, now } = context;
  const datePosition = (orderIndex / size.orderCount) * workDates.length;
  const date = getCyclicItem(workDates, Math.floor(datePosition));
  const entryTime = addMinutes(parseIsoDate(date), 9 * 60 + (datePosition % 1) * 8 * 60);
  const { customer, usualProducts } = pickBuyer(context, buyers, date);
  // Counted from the end, so that the newest order is a return.
  const kind = (size.orderCount - 1 - orderIndex) % RETURN_INTERVAL === 0 ? 'return' : 'sale';
  const lineProducts =
    kind === 'return'
      ? usualProducts.slice(0, 1)
      : usualProducts.filter((_, productIndex) =>
          random.pickBoolean(getCyclicItem(LINE_PROBABILITIES, productIndex)),
        );
  const lines = lineProducts.map((product) => buildLine(context, product, kind));
  const saleNote = random.pickBoolean(0.15) ? random.pickItem(SALE_NOTES) : null;
  const id = random.generateId();

  return {
    id,
    customerId: customer.id,
    date,
    kind,
    note: kind === 'return' ? random.pickItem(RETURN_NOTES) : saleNote,
    createdAt: (entryTime < now ? entryTime : now).toISOString(),
    // Derived by `rebuildDerivedOrderData`.
    total: 0,
    lines: buildOrderLineRows(id, lines, () => random.generateId()),
  };
}

/** Sets each month's target near the average result. Next month's covers a period that closes then. */
async function generateTargets({ executor, random, today }: GeneratorContext): Promise<void> {
  const lastYear = await getSalesSummary(executor, { startDate: addIsoMonths(today, -12), endDate: today });
  for (let monthOffset = 1 - TARGET_MONTH_COUNT; monthOffset <= 1; monthOffset += 1) {
    const amount = (lastYear.netSales / 12) * (random.pickInteger(95, 110) / 100);
    await saveSalesTarget(executor, {
      period: getCalendarMonth(addIsoMonths(today, monthOffset)),
      amount: Math.min(Number(amount.toPrecision(2)), MAX_ORDER_TOTAL),
    });
  }
}

export async function generateOrders(
  context: GeneratorContext,
  customers: GeneratedCustomer[],
): Promise<void> {
  const { executor, size } = context;
  const catalog = Array.from({ length: size.productCount }, (_, productIndex) =>
    buildProduct(context, productIndex),
  );
  const buyers = customers
    .filter((customer) => customer.status !== 'prospect')
    .map((customer, customerIndex) => ({
      customer,
      usualProducts: listUsualProducts(catalog, customerIndex),
    }));
  const orderRows = Array.from({ length: size.orderCount }, (_, orderIndex) =>
    buildOrder(context, buyers, orderIndex),
  );
  const lineRows = orderRows.flatMap((order) => order.lines);
  const registeredProducts = catalog.filter((product) => !product.code.startsWith(UNREGISTERED_CODE_PREFIX));

  await insertRows(executor, products, registeredProducts.map(buildProductRow));
  await insertRows(executor, orders, orderRows);
  await insertRows(executor, orderLines, lineRows);
  await rebuildDerivedOrderData(executor);
  await generateTargets(context);
}
