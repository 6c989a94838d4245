import type { TFunction } from 'i18next';

import type { ListSection } from '@/components/layout/listItems';
import type { ActionRunSummary } from '@/database/repositories/actionRunLists';
import type { CustomerSummary } from '@/database/repositories/customerLists';
import type { ScheduleSectionName, VisitedCustomer } from '@/database/repositories/schedule';
import type { TaskSummary } from '@/database/repositories/taskLists';
import type { ScheduleData } from '@/hooks/useScheduleQueries';
import type { IsoDate } from '@/utils/isoDate';

export type ScheduleItem =
  | { type: 'plan'; record: CustomerSummary }
  | { type: 'visit'; record: VisitedCustomer }
  | { type: 'task'; record: TaskSummary }
  | { type: 'run'; record: ActionRunSummary }
  | { type: 'showMore'; sectionName: ScheduleSectionName; hiddenCount: number };

export function getScheduleItemKey(item: ScheduleItem): string {
  return item.type === 'showMore' ? item.type : item.record.id;
}

/** Returns the non-empty sections. A run has no date, so unfinished runs belong to `today`. */
export function buildScheduleSections(
  { schedule, unfinishedRuns }: ScheduleData,
  today: IsoDate,
  t: TFunction,
): ListSection<ScheduleItem>[] {
  const { plannedCustomers, overdueCustomers, dueTasks, overdueTasks, visitedCustomers } = schedule;

  function buildSection(sectionName: ScheduleSectionName, items: ScheduleItem[]): ListSection<ScheduleItem> {
    const { totalCount } = schedule[sectionName];
    const hiddenCount = totalCount - items.length;
    const isOverdue = sectionName === 'overdueCustomers' || sectionName === 'overdueTasks';
    return {
      key: sectionName,
      header: {
        title: t(`schedule.sections.${sectionName}`),
        count: totalCount,
        color: isOverdue ? 'dangerText' : 'text',
      },
      rows: hiddenCount > 0 ? [...items, { type: 'showMore', sectionName, hiddenCount }] : items,
    };
  }

  const sections: ListSection<ScheduleItem>[] = [
    buildSection(
      'plannedCustomers',
      plannedCustomers.rows.map((record) => ({ type: 'plan', record })),
    ),
    buildSection(
      'overdueCustomers',
      overdueCustomers.rows.map((record) => ({ type: 'plan', record })),
    ),
    buildSection(
      'dueTasks',
      dueTasks.rows.map((record) => ({ type: 'task', record })),
    ),
    buildSection(
      'overdueTasks',
      overdueTasks.rows.map((record) => ({ type: 'task', record })),
    ),
    {
      key: 'unfinishedRuns',
      header: { title: t('actionLists.unfinishedRuns') },
      rows: schedule.date === today ? unfinishedRuns.map((record) => ({ type: 'run', record })) : [],
    },
    buildSection(
      'visitedCustomers',
      visitedCustomers.rows.map((record) => ({ type: 'visit', record })),
    ),
  ];
  return sections.filter((section) => section.rows.length > 0);
}
