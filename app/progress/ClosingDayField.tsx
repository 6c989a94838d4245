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
import { toIsoDate } from '@/utils/isoDate';

const COMMON_CLOSING_DAYS = [10, 15, 20, 25, MONTH_END_CLOSING_DAY];

/** Returns a function that formats a closing day as `20th`, `20日` or the month end. */
export function useClosingDayFormatter(): (closingDay: number) => string {
  const { t } = useTranslation();
  const { formatPattern } = useDateFormatter();
  // The pattern reads only the day, so any month with 31 days gives the same result.
  return (closingDay) =>
    closingDay === MONTH_END_CLOSING_DAY
      ? t('progress.closingDay.monthEnd')
      : formatPattern(toIsoDate(new Date(2000, 0, closingDay)), 'do');
}

/** Chips for the common closing days, and a stepper for any other with a preview of the resulting period. */
export function ClosingDayField<Values extends FieldValues, Output>({
  control,
  name,
}: Pick<FieldProps<Values, Output>, 'control' | 'name'>): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useDateFormatter();
  const formatClosingDay = useClosingDayFormatter();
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
            label={formatClosingDay(day)}
            isSelected={day === closingDay}
            onPress={() => field.onChange(day)}
          />
        ))}
      </ChipGroup>
      <Card style={styles.stepper}>
        <PeriodStepper
          title={formatClosingDay(closingDay)}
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
