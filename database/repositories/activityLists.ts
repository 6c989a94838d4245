import { and, desc, eq, lte, ne, or, type SQL } from 'drizzle-orm';

import type { SalesPeriod } from '@/domain/salesPeriod';
import { normalizeSearchText } from '@/domain/searchText';
import type { IsoDateTime } from '@/utils/isoDate';

import { containsKey, isWithinDates } from '../conditions';
import type { Executor } from '../Database';
import { activities, customers, type Activity } from '../schema';
import { matchLinkedCustomerName } from './customerSearch';

export interface ActivitySummary extends Omit<Activity, 'searchKey'> {
  customerName: string;
}

function listActivities(
  executor: Executor,
  condition: SQL | undefined,
  limit: number,
): Promise<ActivitySummary[]> {
  return executor
    .select({
      id: activities.id,
      customerId: activities.customerId,
      type: activities.type,
      occurredAt: activities.occurredAt,
      content: activities.content,
      nextVisitDate: activities.nextVisitDate,
      customerName: customers.name,
    })
    .from(activities)
    .innerJoin(customers, eq(customers.id, activities.customerId))
    .where(condition)
    .orderBy(desc(activities.occurredAt))
    .limit(limit);
}

/** Newest first. */
export function listCustomerActivities(
  executor: Executor,
  customerId: string,
  limit: number,
): Promise<ActivitySummary[]> {
  return listActivities(executor, eq(activities.customerId, customerId), limit);
}

/** Matches the content or the customer's name, newest first. A blank `searchText` matches every activity. */
export function searchActivities(
  executor: Executor,
  searchText: string,
  limit: number,
): Promise<ActivitySummary[]> {
  const searchKey = normalizeSearchText(searchText);
  if (searchKey === '') return listActivities(executor, undefined, limit);

  const condition = or(
    containsKey(activities.searchKey, searchKey),
    matchLinkedCustomerName(executor, activities.customerId, searchKey),
  );
  return listActivities(executor, condition, limit);
}

export interface PreviousNoteRequest {
  customerId: string;
  occurredAt: IsoDateTime;
  /** The activity being edited. */
  excludedId?: string;
}

/** Returns the customer's latest non-empty activity content up to `occurredAt`. */
export async function findPreviousNote(
  executor: Executor,
  { customerId, occurredAt, excludedId = '' }: PreviousNoteRequest,
): Promise<string | null> {
  const condition = and(
    eq(activities.customerId, customerId),
    lte(activities.occurredAt, occurredAt),
    ne(activities.content, ''),
    ne(activities.id, excludedId),
  );
  const [previousActivity] = await listActivities(executor, condition, 1);
  return previousActivity?.content ?? null;
}

/** Returns the activities from `startDate` through `endDate`, oldest first. */
export async function listActivitiesInPeriod(
  executor: Executor,
  { startDate, endDate }: SalesPeriod,
): Promise<ActivitySummary[]> {
  const rows = await listActivities(
    executor,
    isWithinDates(activities.occurredAt, startDate, endDate),
    Number.MAX_SAFE_INTEGER,
  );
  return rows.reverse();
}
