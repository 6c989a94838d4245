import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DateTimeField } from '@/components/forms/DateTimeField';
import { Sheet } from '@/components/sheets/Sheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { ProgressStatus } from '@/components/ui/ProgressStatus';
import { useSettings } from '@/contexts/SettingsContext';
import { isoDateSchema, withMessage } from '@/domain/fieldSchemas';
import { getSalesPeriod, type SalesPeriod } from '@/domain/salesPeriod';
import { useCsvExport, type ExportDestination } from '@/hooks/useCsvExport';
import { useCurrentPeriod } from '@/hooks/useCurrentPeriod';
import { useProgressStore } from '@/hooks/useProgressStore';
import type { ExportKind } from '@/services/export/csvExports';
import { addIsoDays } from '@/utils/isoDate';

const periodSchema = z
  .object({ startDate: isoDateSchema, endDate: isoDateSchema })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    ...withMessage('transfer.endBeforeStart'),
    path: ['endDate'],
  });

function PeriodFields({
  form: { control, reset },
}: {
  form: UseFormReturn<SalesPeriod, unknown, SalesPeriod>;
}): ReactNode {
  const { t } = useTranslation();
  const { closingDay } = useSettings().settings;
  const currentPeriod = useCurrentPeriod();
  const { startDate, endDate } = useWatch({ control });
  const presets = [
    { label: t('transfer.thisPeriod'), period: currentPeriod },
    {
      label: t('transfer.previousPeriod'),
      period: getSalesPeriod(addIsoDays(currentPeriod.startDate, -1), closingDay),
    },
  ];

  return (
    <>
      <ChipGroup>
        {presets.map(({ label, period }) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isSelected={period.startDate === startDate && period.endDate === endDate}
            onPress={() => reset(period)}
          />
        ))}
      </ChipGroup>
      <DateTimeField control={control} name="startDate" label={t('transfer.startDate')} mode="date" />
      <DateTimeField control={control} name="endDate" label={t('transfer.endDate')} mode="date" />
    </>
  );
}

export function ExportSheet({ kind, onClose }: { kind: ExportKind; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const progress = useProgressStore();
  const form = useForm({ resolver: zodResolver(periodSchema), defaultValues: useCurrentPeriod() });
  const exportMutation = useCsvExport(kind, progress.setState, onClose);

  function startExport(destination: ExportDestination): Promise<void> {
    return form.handleSubmit((period) => exportMutation.mutate({ period, destination }))();
  }

  const footer = exportMutation.isPending ? (
    <ProgressStatus label={t('transfer.exporting')} progress={progress} />
  ) : (
    <>
      <Button
        icon="folder-outline"
        label={t('transfer.saveToDirectory')}
        onPress={() => startExport('directory')}
      />
      <Button
        variant="surface"
        icon="share-outline"
        label={t('common.share')}
        onPress={() => startExport('share')}
      />
    </>
  );

  return (
    <Sheet title={t(`transfer.exports.${kind}`)} onClose={onClose} footer={footer}>
      {kind === 'customers' ? (
        <AppText color="textSecondary">{t('transfer.customerExportHint')}</AppText>
      ) : (
        <PeriodFields form={form} />
      )}
    </Sheet>
  );
}
