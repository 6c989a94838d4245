import type { GeneratedCustomer, GeneratorContext } from './GeneratorContext';

export async function generateOrders(
  context: GeneratorContext,
  customers: GeneratedCustomer[],
): Promise<void> {}
