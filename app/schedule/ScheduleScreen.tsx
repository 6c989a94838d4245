import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CustomerPickerSheet } from '@/components/customers/CustomerPickerSheet';
import { ListLayout } from '@/components/layout/ListLayout';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { Button } from '@/components/ui/Button';
import { TextButton } from '@/components/ui/TextButton';
import { PAGE_SIZE } from '@/constants/limits';
import { useToday } from '@/contexts/TodayContext';
import type { CustomerSummary } from '@/database/repositories/customerLists';
import { INITIAL_SCHEDULE_LIMITS, type ScheduleSectionName } from '@/database/repositories/schedule';
import { useDateFormatter } from '@/hooks/useLocale';
import { useSaveVisitPlan } from '@/hooks/useSaveVisitPlan';
import { useScheduleQuery } from '@/hooks/useScheduleQueries';
import type { IsoDate } from '@/utils/isoDate';

import { CustomerActionSheet } from './CustomerActionSheet';
import { ScheduleItemRow } from './ScheduleItemRow';
import { buildScheduleSections, getScheduleItemKey } from './scheduleSections';
import { VisitProgress } from './VisitProgress';
import { WeekStrip } from './WeekStrip';
import type { ScreenProps } from '../navigation/types';

export function ScheduleScreen({ navigation }: ScreenProps<'Schedule'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { formatDateWithWeekday } = useDateFormatter();
  const saveVisitPlan = useSaveVisitPlan();
  // Null follows today across midnight.
  const [selectedDate, setSelectedDate] = useState<IsoDate | null>(null);
  const [limits, setLimits] = useState(INITIAL_SCHEDULE_LIMITS);
  const [menuCustomer, setMenuCustomer] = useState<CustomerSummary | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const date = selectedDate ?? today;
  const query = useScheduleQuery(date, limits);
  const schedule = query.data?.schedule;

  function selectDate(newDate: IsoDate): void {
    setSelectedDate(newDate === today ? null : newDate);
    setLimits(INITIAL_SCHEDULE_LIMITS);
  }

  function extendSection(sectionName: ScheduleSectionName): void {
    setLimits({ ...limits, [sectionName]: limits[sectionName] + PAGE_SIZE });
  }

  function planVisit(customer: CustomerSummary): void {
    setIsPickerOpen(false);
    saveVisitPlan(customer.id, date);
  }

  return (
    <ScreenLayout
      title={t('schedule.title')}
      headerActions={
        date !== today && (
          <TextButton variant="section" label={t('common.today')} onPress={() => selectDate(today)} />
        )
      }
      footer={
        <>
          {date >= today && (
            <Button
              variant="tonal"
              icon="add"
              label={t('schedule.planVisit')}
              onPress={() => setIsPickerOpen(true)}
              isFlexible
            />
          )}
          {date <= today && (
            <Button
              icon="document-text-outline"
              label={t('report.title')}
              onPress={() => navigation.navigate('DailyReport', { date })}
              isFlexible
            />
          )}
        </>
      }
    >
      <ListLayout
        query={query}
        header={
          <>
            <WeekStrip selectedDate={date} onSelectDate={selectDate} />
            {schedule?.date === today && <VisitProgress schedule={schedule} />}
          </>
        }
        getSections={(data) => buildScheduleSections(data, today, t)}
        getRowKey={getScheduleItemKey}
        renderRow={(item) => (
          <ScheduleItemRow item={item} onOpenMenu={setMenuCustomer} onShowMore={extendSection} />
        )}
        emptyState={{
          icon: 'calendar-clear-outline',
          message: date < today ? t('schedule.emptyPast') : t('schedule.empty'),
        }}
      />
      {menuCustomer && <CustomerActionSheet customer={menuCustomer} onClose={() => setMenuCustomer(null)} />}
      {isPickerOpen && (
        <CustomerPickerSheet
          title={t('schedule.pickerTitle', { date: formatDateWithWeekday(date) })}
          selectedIds={schedule?.plannedCustomers.rows.map(({ id }) => id) ?? []}
          onSelect={planVisit}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </ScreenLayout>
  );
}
