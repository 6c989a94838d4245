import { addIsoDays, addIsoMonths, toIsoDate, type IsoDate, type IsoDateTime } from '@/utils/isoDate';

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

/** Returns the date that the activity form preselects: one visit interval after the customer's latest visit. */
export function suggestNextVisitDate(
  { type, occurredAt }: Pick<PlanFields, 'type' | 'occurredAt'>,
  { visitInterval, lastVisitAt }: { visitInterval: VisitInterval | null; lastVisitAt: IsoDateTime | null },
): IsoDate | null {
  const isBackdated = lastVisitAt !== null && toIsoDate(occurredAt) < toIsoDate(lastVisitAt);
  if (type !== 'visit' || visitInterval === null || isBackdated) return null;
  return addVisitInterval(toIsoDate(occurredAt), visitInterval);
}
