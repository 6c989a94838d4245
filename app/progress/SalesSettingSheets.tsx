import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSheet } from '@/components/sheets/FormSheet';
import { useSettings } from '@/contexts/SettingsContext';
import { useToday } from '@/contexts/TodayContext';
import type { SalesSummary } from '@/database/repositories/salesProgress';
import { saveSalesTarget } from '@/database/repositories/salesTargets';
import { getSalesPeriod } from '@/domain/salesPeriod';
import { targetAmountSchema } from '@/domain/salesProgress';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';

import { ClosingDayField } from './ClosingDayField';
import { TargetField } from './TargetField';

const targetFormSchema = z.object({ amount: targetAmountSchema });
const setupFormSchema = targetFormSchema.extend({ closingDay: z.number() });

export function ClosingDaySheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { settings, updateSettings } = useSettings();
  const form = useForm({ defaultValues: { closingDay: settings.closingDay } });

  return (
    <FormSheet
      title={t('progress.setup.closingDay')}
      form={form}
      onSubmit={({ closingDay }) => updateSettings({ closingDay, isClosingDayConfirmed: true })}
      onClose={onClose}
    >
      <ClosingDayField control={form.control} name="closingDay" />
    </FormSheet>
  );
}

export function TargetSheet({
  summary: { period, target },
  onClose,
}: {
  summary: SalesSummary;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const saveMutation = useDatabaseMutation(saveSalesTarget);
  const form = useForm({
    resolver: zodResolver(targetFormSchema),
    defaultValues: { amount: target === null ? '' : String(target) },
  });

  return (
    <FormSheet
      title={t('progress.setup.target')}
      form={form}
      onSubmit={({ amount }) => saveMutation.mutateAsync({ period, amount })}
      onClose={onClose}
    >
      <TargetField control={form.control} name="amount" period={period} autoFocus />
    </FormSheet>
  );
}

/** Sets the closing day, and the target of the current period that results from it. */
export function SalesSetupSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { settings, updateSettings } = useSettings();
  const saveMutation = useDatabaseMutation(saveSalesTarget);
  const form = useForm({
    resolver: zodResolver(setupFormSchema),
    defaultValues: { closingDay: settings.closingDay, amount: '' },
  });
  const period = getSalesPeriod(useToday(), useWatch({ control: form.control, name: 'closingDay' }));

  async function saveSetup({ closingDay, amount }: z.output<typeof setupFormSchema>): Promise<void> {
    if (amount > 0) await saveMutation.mutateAsync({ period, amount });
    await updateSettings({ closingDay, isClosingDayConfirmed: true });
  }

  return (
    <FormSheet title={t('progress.setup.both')} form={form} onSubmit={saveSetup} onClose={onClose}>
      <ClosingDayField control={form.control} name="closingDay" />
      <TargetField control={form.control} name="amount" period={period} />
    </FormSheet>
  );
}
