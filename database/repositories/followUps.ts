import { isNull, lt, lte, or, sql, type SQL } from 'drizzle-orm';

import { addIsoDays, getDayStart, type IsoDate } from '@/utils/isoDate';

import type { Executor } from '../Database';
import { customers } from '../schema';
import {
  countCustomersByStatus,
  CUSTOMER_SUMMARY_COLUMNS,
  type CustomerCounts,
  type CustomerSummary,
} from './customerLists';

const FOLLOW_UP_PREVIEW_COUNT = 5;
const NEEDS_ACTION_PREVIEW_COUNT = 3;

export interface CustomerPreview {
  totalCount: number;
  customers: CustomerSummary[];
}

export interface FollowUpOverview {
  counts: CustomerCounts;
  followUps: CustomerPreview;
  needsAction: CustomerPreview;
}

function matchInactiveCustomers(today: IsoDate, inactivityDays: number): SQL | undefined {
  const earliestRecentInstant = getDayStart(addIsoDays(today, 1 - inactivityDays));
  return or(isNull(customers.lastActivityAt), lt(customers.lastActivityAt, earliestRecentInstant));
}

/** Oldest last activity first, then customers without an activity, then suspended customers. */
export function listCustomersNeedingAction(
  executor: Executor,
  today: IsoDate,
  inactivityDays: number,
  limit: number,
): Promise<CustomerSummary[]> {
  return executor
    .select(CUSTOMER_SUMMARY_COLUMNS)
    .from(customers)
    .where(matchInactiveCustomers(today, inactivityDays))
    .orderBy(
      sql`${customers.status} = 'suspended'`,
      sql`${customers.lastActivityAt} NULLS LAST`,
      customers.sortKey,
    )
    .limit(limit);
}

/** Earliest planned date first, then in kana order. */
export function listPlannedCustomers(
  executor: Executor,
  planCondition: SQL,
  limit: number,
): Promise<CustomerSummary[]> {
  return executor
    .select(CUSTOMER_SUMMARY_COLUMNS)
    .from(customers)
    .where(planCondition)
    .orderBy(customers.nextVisitDate, customers.sortKey)
    .limit(limit);
}

/** Returns the dashboard's customer counts and the first rows of its two lists. */
export async function getFollowUpOverview(
  executor: Executor,
  today: IsoDate,
  inactivityDays: number,
): Promise<FollowUpOverview> {
  const isDue = lte(customers.nextVisitDate, today);
  return {
    counts: await countCustomersByStatus(executor),
    followUps: {
      totalCount: await executor.$count(customers, isDue),
      customers: await listPlannedCustomers(executor, isDue, FOLLOW_UP_PREVIEW_COUNT),
    },
    needsAction: {
      totalCount: await executor.$count(customers, matchInactiveCustomers(today, inactivityDays)),
      customers: await listCustomersNeedingAction(
        executor,
        today,
        inactivityDays,
        NEEDS_ACTION_PREVIEW_COUNT,
      ),
    },
  };
}
