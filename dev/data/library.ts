import type { GeneratedCustomer, GeneratorContext } from './GeneratorContext';

export type LibraryGeneratorServices = object;

export async function generateLibrary(
  context: GeneratorContext,
  customers: GeneratedCustomer[],
  services: LibraryGeneratorServices,
): Promise<void> {}
