import { z } from 'zod';

import { isoDateSchema, isoDateTimeSchema, longTextSchema, requiredCustomerIdSchema } from './fieldSchemas';

export const ACTIVITY_TYPES = ['visit', 'proposal', 'negotiation', 'call', 'other'] as const;
export type ActivityType = (typeof ACTIVITY_TYPES)[number];

export const activitySchema = z.object({
  customerId: requiredCustomerIdSchema,
  type: z.enum(ACTIVITY_TYPES),
  occurredAt: isoDateTimeSchema,
  content: longTextSchema,
  nextVisitDate: isoDateSchema.nullable(),
});

export type ActivityFormValues = z.input<typeof activitySchema>;
export type ActivityInput = z.output<typeof activitySchema>;
