import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRunRow } from '@/components/action-lists/ActionRunRow';
import { TaskRow } from '@/components/tasks/TaskRow';
import { TextButton } from '@/components/ui/TextButton';
import type { CustomerSummary } from '@/database/repositories/customerLists';
import type { ScheduleSectionName } from '@/database/repositories/schedule';

import { PlannedCustomerRow, VisitedCustomerRow } from './ScheduleCustomerRows';
import type { ScheduleItem } from './scheduleSections';

interface ScheduleItemRowProps {
  item: ScheduleItem;
  onOpenMenu(customer: CustomerSummary): void;
  onShowMore(sectionName: ScheduleSectionName): void;
}

export function ScheduleItemRow({ item, onOpenMenu, onShowMore }: ScheduleItemRowProps): ReactNode {
  const { t } = useTranslation();
  switch (item.type) {
    case 'plan':
      return <PlannedCustomerRow customer={item.record} onOpenMenu={onOpenMenu} />;
    case 'visit':
      return <VisitedCustomerRow customer={item.record} onOpenMenu={onOpenMenu} />;
    case 'task':
      return <TaskRow task={item.record} />;
    case 'run':
      return <ActionRunRow run={item.record} />;
    case 'showMore':
      return (
        <TextButton
          icon="chevron-down"
          label={t('schedule.showMore', { hiddenCount: item.hiddenCount })}
          onPress={() => onShowMore(item.sectionName)}
        />
      );
  }
}
