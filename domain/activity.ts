import { z } from 'zod';

import { toIsoDate, type IsoDate } from '@/utils/isoDate';

import {
  isoDateSchema,
  isoDateTimeSchema,
  longTextSchema,
  requiredCustomerIdSchema,
  withMessage,
} from './fieldSchemas';

export const ACTIVITY_TYPES = ['visit', 'proposal', 'negotiation', 'call', 'other'] as const;
export type ActivityType = (typeof ACTIVITY_TYPES)[number];

const activitySchema = z.object({
  customerId: requiredCustomerIdSchema,
  type: z.enum(ACTIVITY_TYPES),
  occurredAt: isoDateTimeSchema,
  content: longTextSchema,
  nextVisitDate: isoDateSchema.nullable(),
});

export type ActivityFormValues = z.input<typeof activitySchema>;
export type ActivityInput = z.output<typeof activitySchema>;

/** An activity after `today` is refused, because it would count as the last visit and clear the plan. */
export function createActivitySchema(today: IsoDate): z.ZodType<ActivityInput, ActivityFormValues> {
  return activitySchema.extend({
    occurredAt: isoDateTimeSchema.refine(
      (instant) => toIsoDate(instant) <= today,
      withMessage('activities.futureDate'),
    ),
  });
}
