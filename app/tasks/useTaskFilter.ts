import { useState } from 'react';

import { DEFAULT_TASK_FILTER, type TaskFilter } from '@/database/repositories/taskLists';
import { useIsCustomerDeleted } from '@/hooks/useCustomerQueries';
import { useTaskCategoriesQuery } from '@/hooks/useTaskQueries';

/** Holds the task list's filter, and removes its customer or category once that is deleted. */
export function useTaskFilter(): [TaskFilter, (filter: TaskFilter) => void] {
  const [filter, setFilter] = useState(DEFAULT_TASK_FILTER);
  const categories = useTaskCategoriesQuery().data;
  const isCategoryDeleted =
    filter.categoryId !== null && categories?.every(({ id }) => id !== filter.categoryId);
  const isCustomerDeleted = useIsCustomerDeleted(filter.customerId);

  if (isCategoryDeleted) setFilter({ ...filter, categoryId: null });
  else if (isCustomerDeleted) setFilter({ ...filter, customerId: null });
  return [filter, setFilter];
}
