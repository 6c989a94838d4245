import { MAX_NAME_LENGTH } from '@/constants/limits';
import type { Executor } from '@/database/Database';
import type { customers } from '@/database/schema';
import type { IsoDate } from '@/utils/isoDate';

import type { DataSetName, DataSetSize } from './dataSets';
import type { Random } from './Random';

export type GeneratedCustomer = typeof customers.$inferInsert & {
  /** The customer has no activity or order after this date. */
  lastContactDate: IsoDate;
};

export interface GeneratorContext {
  executor: Executor;
  random: Random;
  name: DataSetName;
  size: DataSetSize;
  now: Date;
  today: IsoDate;
  /** The weekdays of the history, oldest first. The last element is always today. */
  workDates: IsoDate[];
}

/** In the `limits` data set, repeats `text` up to the name limit. Otherwise returns it unchanged. */
export function extendName({ name }: GeneratorContext, text: string): string {
  return name === 'limits' ? text.padEnd(MAX_NAME_LENGTH, text).trim() : text;
}
