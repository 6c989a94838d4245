import type { Database } from '@/database/Database';
import { saveOrder } from '@/database/repositories/orders';
import { saveProduct } from '@/database/repositories/products';
import type { OrderInput, OrderLineInput } from '@/domain/order';
import type { ProductInput } from '@/domain/product';

import { runWrite } from '../testDatabase';

interface OrderOverrides extends Partial<Omit<OrderInput, 'lines'>> {
  id?: string;
  /** Each line defaults to one A-01 at ¥1,200. */
  lines?: Partial<OrderLineInput>[];
}

/** Returns the order's ID. The order is entered at 09:00 on its date. With an `id`, it replaces that order. */
export function saveTestOrder(
  database: Database,
  customerId: string | null,
  { lines = [{}], date = '2027-04-14', ...overrides }: OrderOverrides = {},
): Promise<string> {
  const defaultLine = {
    productCode: 'A-01',
    productName: 'ゆずぽん酢',
    description: null,
    quantity: '1',
    unitPrice: 1200,
  };
  const order: OrderInput = {
    customerId,
    date,
    kind: 'sale',
    note: null,
    lines: lines.map((line) => ({ ...defaultLine, ...line })),
    ...overrides,
  };
  return runWrite(database, saveOrder, order, `${date}T09:00`);
}

export function saveTestProduct(
  database: Database,
  overrides: Partial<ProductInput> & { previousCode?: string } = {},
): Promise<void> {
  return runWrite(database, saveProduct, { code: 'A-01', name: 'ゆずぽん酢', unitPrice: 1200, ...overrides });
}
