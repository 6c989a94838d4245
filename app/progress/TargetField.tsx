import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { FieldProps } from '@/components/forms/fieldProps';
import { TextField } from '@/components/forms/TextField';
import type { SalesPeriod } from '@/domain/salesPeriod';
import { useDateFormatter } from '@/hooks/useLocale';

export function TargetField<Values extends FieldValues, Output>({
  control,
  name,
  period,
  autoFocus,
}: Pick<FieldProps<Values, Output>, 'control' | 'name'> & {
  period: SalesPeriod;
  autoFocus?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useDateFormatter();
  return (
    <TextField
      control={control}
      name={name}
      label={t('progress.target')}
      hint={t('progress.targetHint', { period: formatDateRange(period.startDate, period.endDate) })}
      placeholder="¥"
      keyboardType="number-pad"
      autoFocus={autoFocus}
    />
  );
}
