import type { GeneratedCustomer, GeneratorContext } from './GeneratorContext';

export async function generateTasks(
  context: GeneratorContext,
  customers: GeneratedCustomer[],
): Promise<void> {}
