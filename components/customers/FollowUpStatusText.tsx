import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/contexts/TodayContext';
import type { CustomerSummary } from '@/database/repositories/customerLists';
import { useDateFormatter } from '@/hooks/useLocale';
import { countDaysBetween } from '@/utils/isoDate';

import { AppText } from '../ui/AppText';
import { preventWordWrap } from '../ui/preventWordWrap';

/** How late the planned visit is, followed by the last visit. Render it inside `AppText`. */
export function FollowUpStatusText({ customer }: { customer: CustomerSummary }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { formatShortDate } = useDateFormatter();
  const { nextVisitDate, lastVisitAt } = customer;
  const lastVisitText = lastVisitAt
    ? t('customers.row.lastVisit', { date: formatShortDate(lastVisitAt) })
    : t('customers.row.firstVisit');

  if (nextVisitDate === null || nextVisitDate > today) return lastVisitText;
  if (nextVisitDate === today) return `${t('common.today')} · ${preventWordWrap(lastVisitText)}`;
  return (
    <>
      <AppText variant="secondary" color="dangerText">
        {t('customers.row.daysLate', { count: countDaysBetween(nextVisitDate, today) })}
      </AppText>
      {` · ${preventWordWrap(lastVisitText)}`}
    </>
  );
}
