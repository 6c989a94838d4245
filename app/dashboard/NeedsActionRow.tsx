import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CustomerRow } from '@/components/customers/CustomerRow';
import { CustomerStatusBadge } from '@/components/customers/CustomerStatus';
import { Badge } from '@/components/ui/Badge';
import { useToday } from '@/contexts/TodayContext';
import type { CustomerSummary } from '@/database/repositories/customerLists';
import { useDateFormatter } from '@/hooks/useLocale';
import { countDaysBetween, toIsoDate } from '@/utils/isoDate';

export function NeedsActionRow({ customer }: { customer: CustomerSummary }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { formatShortDate } = useDateFormatter();
  const { lastActivityAt, status } = customer;

  return (
    <CustomerRow
      customer={customer}
      subtitle={
        lastActivityAt
          ? t('customers.row.lastActivity', { date: formatShortDate(lastActivityAt) })
          : t('customers.row.noActivity')
      }
      trailing={
        lastActivityAt && status !== 'suspended' ? (
          <Badge
            tone="warning"
            label={t('common.dayCount', { count: countDaysBetween(toIsoDate(lastActivityAt), today) })}
          />
        ) : (
          <CustomerStatusBadge status={status} />
        )
      }
    />
  );
}
