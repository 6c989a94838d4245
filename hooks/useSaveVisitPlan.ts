import { useTranslation } from 'react-i18next';

import { patchCustomer } from '@/database/repositories/customers';
import type { IsoDate } from '@/utils/isoDate';

import { useDatabaseMutation } from './useDatabaseMutation';
import { useDateFormatter } from './useLocale';
import { useToast } from './useToast';

/** Returns a function that sets a customer's planned date, or clears it with null, and confirms it in a toast. */
export function useSaveVisitPlan(): (customerId: string, nextVisitDate: IsoDate | null) => void {
  const { t } = useTranslation();
  const { formatDateWithWeekday } = useDateFormatter();
  const { showSuccess } = useToast();
  const mutation = useDatabaseMutation(patchCustomer, (_result, { nextVisitDate }) =>
    showSuccess(
      nextVisitDate
        ? t('customers.plan.updated', { date: formatDateWithWeekday(nextVisitDate) })
        : t('customers.plan.cleared'),
    ),
  );
  return (customerId, nextVisitDate) => mutation.mutate({ id: customerId, nextVisitDate });
}
