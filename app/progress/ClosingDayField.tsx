import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FieldFrame } from '@/components/forms/FieldFrame';
import type { FieldProps } from '@/components/forms/fieldProps';
import { PeriodStepper } from '@/components/sales/PeriodStepper';
import { Card } from '@/components/ui/Card';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { SPACING } from '@/constants/tokens';
import { useToday } from '@/contexts/TodayContext';
import { getSalesPeriod, MONTH_END_CLOSING_DAY } from '@/domain/salesPeriod';
import { useDateFormatter } from '@/hooks/useLocale';

const COMMON_CLOSING_DAYS = [10, 15, 20, 25, MONTH_END_CLOSING_DAY];

export function formatClosingDay(day: number, t: TFunction): string {
  return day === MONTH_END_CLOSING_DAY
    ? t('progress.closingDay.monthEnd')
    : t('progress.closingDay.day', { day });
}

/** Chips for the common closing days, and a stepper for any other with a preview of the resulting period. */
export function ClosingDayField<Values extends FieldValues, Output>({
  control,
  name,
}: Pick<FieldProps<Values, Output>, 'control' | 'name'>): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useDateFormatter();
  const { field } = useController({ control, name });
  const closingDay: number = field.value;
  const { startDate, endDate } = getSalesPeriod(useToday(), closingDay);

  // Day 1 follows the month end.
  function stepClosingDay(step: number): void {
    field.onChange((closingDay + step) % MONTH_END_CLOSING_DAY || MONTH_END_CLOSING_DAY);
  }

  return (
    <FieldFrame label={t('progress.closingDay.title')}>
      <ChipGroup>
        {COMMON_CLOSING_DAYS.map((day) => (
          <Chip
            key={day}
            role="radio"
            label={formatClosingDay(day, t)}
            isSelected={day === closingDay}
            onPress={() => field.onChange(day)}
          />
        ))}
      </ChipGroup>
      <Card style={styles.stepper}>
        <PeriodStepper
          title={formatClosingDay(closingDay, t)}
          subtitle={t('progress.closingDay.preview', { period: formatDateRange(startDate, endDate) })}
          previousLabel={t('progress.closingDay.earlier')}
          nextLabel={t('progress.closingDay.later')}
          onStep={stepClosingDay}
        />
      </Card>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  stepper: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.md },
});
