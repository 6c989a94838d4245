import { addIsoDays, getDayStart, type IsoDate, type IsoDateTime } from '@/utils/isoDate';

export const DUE_GROUPS = ['overdue', 'today', 'tomorrow', 'later'] as const;
export type DueGroup = (typeof DUE_GROUPS)[number];
export type TaskGroup = DueGroup | 'completed';

/** The exclusive upper bound of each group's due times. Each bound is a local midnight. */
export type DueGroupBounds = Record<Exclude<DueGroup, 'later'>, IsoDateTime>;

export function getDueGroupBounds(today: IsoDate): DueGroupBounds {
  return {
    overdue: getDayStart(today),
    today: getDayStart(addIsoDays(today, 1)),
    tomorrow: getDayStart(addIsoDays(today, 2)),
  };
}

/** Returns the group of an open task. */
export function getDueGroup(dueAt: IsoDateTime | null, bounds: DueGroupBounds): DueGroup {
  if (dueAt === null) return 'later';
  if (dueAt < bounds.overdue) return 'overdue';
  if (dueAt < bounds.today) return 'today';
  return dueAt < bounds.tomorrow ? 'tomorrow' : 'later';
}
