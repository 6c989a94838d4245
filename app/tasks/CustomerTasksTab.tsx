import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DEFAULT_TASK_FILTER } from '@/database/repositories/taskLists';

import { TaskGroupList } from './TaskGroupList';
import type { CustomerTabProps } from '../customers/customerTabProps';

export function CustomerTasksTab({ customerId, header }: CustomerTabProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TaskGroupList
      filter={{ ...DEFAULT_TASK_FILTER, customerId }}
      header={header}
      emptyState={{ icon: 'checkbox-outline', message: t('tasks.emptyForCustomer') }}
    />
  );
}
