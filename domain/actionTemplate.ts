import { z } from 'zod';

import { nameSchema } from './fieldSchemas';

export const actionTemplateSchema = z.object({
  name: nameSchema,
  /** In visiting order. */
  customerIds: z.array(z.string()),
});

export type ActionTemplateInput = z.output<typeof actionTemplateSchema>;
