import { and, eq } from 'drizzle-orm';

import type { LabeledCustomValue } from '@/domain/customField';
import type { SalesPeriod } from '@/domain/salesPeriod';

import type { Executor } from '../Database';
import { orders, type Customer } from '../schema';
import { findCustomer } from './customers';
import { listCustomValues } from './customValues';
import { matchOrdersInPeriod, NET_SALES } from './netSales';

export interface CustomerOverview {
  customer: Customer;
  customValues: LabeledCustomValue[];
  periodNetSales: number;
}

export async function getCustomerOverview(
  executor: Executor,
  customerId: string,
  period: SalesPeriod,
): Promise<CustomerOverview | null> {
  const customer = await findCustomer(executor, customerId);
  if (customer === null) return null;

  const totals = await executor
    .select({ netSales: NET_SALES })
    .from(orders)
    .where(and(eq(orders.customerId, customerId), matchOrdersInPeriod(period)))
    .get();
  return {
    customer,
    customValues: await listCustomValues(executor, customerId),
    periodNetSales: totals?.netSales ?? 0,
  };
}
