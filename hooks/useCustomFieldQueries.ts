import { listCustomFields, type CustomFieldUsage } from '@/database/repositories/customFields';

import { useDatabaseQuery, type QueryState } from './useDatabaseQuery';

export function useCustomFieldsQuery(): QueryState<CustomFieldUsage[]> {
  return useDatabaseQuery(['customFields'], listCustomFields);
}
