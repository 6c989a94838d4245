import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CustomerRow } from '@/components/customers/CustomerRow';
import { CustomerStatusBadge } from '@/components/customers/CustomerStatus';
import { AppText } from '@/components/ui/AppText';
import { preventWordWrap } from '@/components/ui/preventWordWrap';
import { useToday } from '@/contexts/TodayContext';
import type { CustomerSummary } from '@/database/repositories/customerLists';
import { useDateFormatter } from '@/hooks/useLocale';
import type { IsoDate } from '@/utils/isoDate';

function NextPlanText({ nextVisitDate }: { nextVisitDate: IsoDate | null }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { formatShortDate } = useDateFormatter();

  if (nextVisitDate === null) return preventWordWrap(t('customers.row.noPlan'));
  const date = formatShortDate(nextVisitDate);
  if (nextVisitDate > today) return preventWordWrap(t('customers.row.nextVisit', { date }));
  return nextVisitDate === today ? (
    <AppText variant="label" color="primaryText">
      {preventWordWrap(t('customers.row.nextVisitToday'))}
    </AppText>
  ) : (
    <AppText variant="secondary" color="dangerText">
      {preventWordWrap(t('customers.row.overdueVisit', { date }))}
    </AppText>
  );
}

interface CustomerListRowProps {
  customer: CustomerSummary;
  searchText: string;
}

export const CustomerListRow = memo(function CustomerListRow({
  customer,
  searchText,
}: CustomerListRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatShortDate } = useDateFormatter();
  const lastVisitText = customer.lastVisitAt
    ? t('customers.row.lastVisit', { date: formatShortDate(customer.lastVisitAt) })
    : t('customers.row.notVisited');

  return (
    <CustomerRow
      customer={customer}
      searchText={searchText}
      subtitle={
        <>
          {lastVisitText} · <NextPlanText nextVisitDate={customer.nextVisitDate} />
        </>
      }
      trailing={<CustomerStatusBadge status={customer.status} />}
    />
  );
});
