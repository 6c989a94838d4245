import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/contexts/TodayContext';
import type { Customer } from '@/database/schema';
import { useDateFormatter } from '@/hooks/useLocale';
import { useSaveVisitPlan } from '@/hooks/useSaveVisitPlan';
import { useVisitDatePresets } from '@/hooks/useVisitDatePresets';
import type { IsoDate } from '@/utils/isoDate';

import { DatePickerSheet } from '../sheets/DatePickerSheet';
import { Sheet } from '../sheets/Sheet';
import { RowGroup } from '../ui/Card';
import { MenuRow } from '../ui/MenuRow';

interface VisitPlanSheetProps {
  customer: Pick<Customer, 'id' | 'nextVisitDate' | 'visitInterval'>;
  /** The date from which the presets count. */
  baseDate: IsoDate;
  onClose(): void;
}

/** Sets, postpones or clears a customer's planned visit without logging an activity. */
export function VisitPlanSheet({ customer, baseDate, onClose }: VisitPlanSheetProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { formatDateWithWeekday } = useDateFormatter();
  const saveVisitPlan = useSaveVisitPlan();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const presets = [
    { value: today, label: t('common.today') },
    ...useVisitDatePresets(baseDate, customer.visitInterval),
  ];
  const title = t('customers.fields.nextVisitDate');

  function savePlan(nextVisitDate: IsoDate | null): void {
    saveVisitPlan(customer.id, nextVisitDate);
    onClose();
  }

  if (isPickerOpen) {
    return (
      <DatePickerSheet
        title={title}
        mode="date"
        initialValue={customer.nextVisitDate}
        onSelect={savePlan}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {presets
          .filter(({ value }) => value !== customer.nextVisitDate)
          .map(({ value, label }) => (
            <MenuRow
              key={label}
              label={label}
              value={formatDateWithWeekday(value)}
              trailing={null}
              onPress={() => savePlan(value)}
            />
          ))}
      </RowGroup>
      <RowGroup>
        <MenuRow icon="calendar-outline" label={t('common.pickDate')} onPress={() => setIsPickerOpen(true)} />
        {customer.nextVisitDate !== null && (
          <MenuRow
            icon="close-circle-outline"
            label={t('customers.plan.clear')}
            isDestructive
            trailing={null}
            onPress={() => savePlan(null)}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
