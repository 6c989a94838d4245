import { z } from 'zod';

import { LANGUAGES } from '@/constants/languages';
import { MAX_DAY_COUNT_SETTING } from '@/constants/limits';

import { isoDateTimeSchema } from './fieldSchemas';
import { MONTH_END_CLOSING_DAY } from './salesPeriod';

const storedDayCountSchema = z.int().min(1).max(MAX_DAY_COUNT_SETTING);

/** Every key has a default, so settings stored by an earlier release stay valid when a key is added. */
export const settingsSchema = z.object({
  closingDay: z.int().min(1).max(MONTH_END_CLOSING_DAY).default(MONTH_END_CLOSING_DAY),
  /** False until the user confirms a closing day; the dashboard offers to set one until then. */
  isClosingDayConfirmed: z.boolean().default(false),
  inactivityDays: storedDayCountSchema.default(30),
  autoArchiveDays: storedDayCountSchema.nullable().default(null),
  lastBackupAt: isoDateTimeSchema.nullable().default(null),
  /** Null follows the device language. */
  language: z.enum(LANGUAGES).nullable().default(null),
});

export type Settings = z.output<typeof settingsSchema>;
