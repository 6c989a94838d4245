import { useNavigation } from '@react-navigation/native';
import { addDays } from 'date-fns/addDays';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActivityRow } from '@/components/activities/ActivityRow';
import { CustomerRow } from '@/components/customers/CustomerRow';
import { OrderRow } from '@/components/orders/OrderRow';
import { TaskRow } from '@/components/tasks/TaskRow';
import { AppText } from '@/components/ui/AppText';
import { Card, RowGroup } from '@/components/ui/Card';
import { SectionFooter, SectionHeader } from '@/components/ui/SectionHeader';
import type { DailyReport, NextVisits } from '@/database/repositories/dailyReport';
import { ORDER_KINDS } from '@/domain/order';
import { useDateFormatter } from '@/hooks/useLocale';
import { countDaysBetween, toIsoDate } from '@/utils/isoDate';

import { CollapsedRows } from './CollapsedRows';
import { PeriodProgressCard } from './ReportFigures';

function ActivitySection({ report: { date, activities } }: { report: DailyReport }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  /** Starts the form on the report's date, at the current time of day. */
  function openActivityForm(): void {
    const now = new Date();
    const occurredAt = addDays(now, countDaysBetween(toIsoDate(now), date)).toISOString();
    navigation.navigate('ActivityForm', { occurredAt });
  }

  return (
    <>
      <SectionHeader
        title={t('report.sections.activities')}
        count={activities.length}
        action={{ label: t('activities.log'), onPress: openActivityForm }}
      />
      {activities.length === 0 ? (
        <Card>
          <AppText color="textSecondary">{t('report.noActivities')}</AppText>
        </Card>
      ) : (
        <CollapsedRows>
          {activities.map((activity) => (
            <ActivityRow key={activity.id} activity={activity} showsCustomer showsFullContent isDateHidden />
          ))}
        </CollapsedRows>
      )}
    </>
  );
}

/** Renders nothing without rows. */
function RowSection({ title, children }: { title: string; children: ReactElement[] }): ReactNode {
  if (children.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} count={children.length} />
      <CollapsedRows>{children}</CollapsedRows>
    </>
  );
}

function NextVisitSection({ date, customers, totalCount }: NextVisits): ReactNode {
  const { t } = useTranslation();
  const { formatDateWithWeekday } = useDateFormatter();
  const hiddenCount = totalCount - customers.length;
  return (
    <>
      <SectionHeader
        title={t('report.sections.nextVisits')}
        count={totalCount}
        trailing={
          <AppText variant="label" color="textSecondary">
            {formatDateWithWeekday(date)}
          </AppText>
        }
      />
      <RowGroup>
        {customers.map((customer) => (
          <CustomerRow key={customer.id} customer={customer} subtitle={customer.address} />
        ))}
      </RowGroup>
      {hiddenCount > 0 && <SectionFooter text={t('report.moreVisits', { hiddenCount })} />}
    </>
  );
}

/** The records of the report, in the order of its text. Each row opens its record for correction. */
export const ReportSections = memo(function ReportSections({ report }: { report: DailyReport }): ReactNode {
  const { t } = useTranslation();
  return (
    <View key={report.date}>
      <ActivitySection report={report} />
      {ORDER_KINDS.map((kind) => (
        <RowSection key={kind} title={t(`report.sections.${kind}`)}>
          {report.orders
            .filter((order) => order.kind === kind)
            .map((order) => (
              <OrderRow key={order.id} order={order} omittedField="date" />
            ))}
        </RowSection>
      ))}
      <RowSection title={t('report.sections.completedTasks')}>
        {report.completedTasks.map((task) => (
          <TaskRow key={task.id} task={task} />
        ))}
      </RowSection>
      <SectionHeader title={t('report.sections.progress')} />
      <PeriodProgressCard report={report} />
      {report.nextVisits && <NextVisitSection {...report.nextVisits} />}
    </View>
  );
});
