import { addIsoDays, addIsoMonths, toIsoDate, type IsoDate } from '@/utils/isoDate';

import type { ActivityInput } from './activity';

export const VISIT_INTERVALS = ['oneWeek', 'twoWeeks', 'fourWeeks', 'oneMonth'] as const;
export type VisitInterval = (typeof VISIT_INTERVALS)[number];

const INTERVAL_DAY_COUNTS = { oneWeek: 7, twoWeeks: 14, fourWeeks: 28 };

export function addVisitInterval(date: IsoDate, interval: VisitInterval): IsoDate {
  return interval === 'oneMonth' ? addIsoMonths(date, 1) : addIsoDays(date, INTERVAL_DAY_COUNTS[interval]);
}

type PlanFields = Pick<ActivityInput, 'type' | 'occurredAt' | 'nextVisitDate'>;

function fulfillsPlan(activity: PlanFields, plannedDate: IsoDate | null): boolean {
  return plannedDate !== null && activity.type === 'visit' && toIsoDate(activity.occurredAt) >= plannedDate;
}

/** Returns the customer's planned date after `activity` is created. */
export function getPlanAfterCreate(plannedDate: IsoDate | null, activity: PlanFields): IsoDate | null {
  if (activity.nextVisitDate !== null) return activity.nextVisitDate;
  return fulfillsPlan(activity, plannedDate) ? null : plannedDate;
}

/** Returns the customer's planned date after an activity is edited from `previous` to `edited`. */
export function getPlanAfterEdit(
  plannedDate: IsoDate | null,
  previous: PlanFields,
  edited: PlanFields,
): IsoDate | null {
  if (edited.nextVisitDate !== previous.nextVisitDate) return edited.nextVisitDate;
  const isNewlyFulfilled = fulfillsPlan(edited, plannedDate) && !fulfillsPlan(previous, plannedDate);
  return isNewlyFulfilled && edited.nextVisitDate === null ? null : plannedDate;
}

/** Returns the date that the activity form preselects: one `interval` after a visit, and none for other types. */
export function suggestNextVisitDate(
  activity: Pick<PlanFields, 'type' | 'occurredAt'>,
  interval: VisitInterval | null,
): IsoDate | null {
  return activity.type === 'visit' && interval !== null
    ? addVisitInterval(toIsoDate(activity.occurredAt), interval)
    : null;
}
