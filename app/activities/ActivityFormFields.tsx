import type { ReactNode } from 'react';
import { useEffect, useRef } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CustomerField } from '@/components/customers/CustomerField';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { TextField } from '@/components/forms/TextField';
import { ACTIVITY_TYPES, type ActivityFormValues, type ActivityInput } from '@/domain/activity';
import { suggestNextVisitDate } from '@/domain/visitPlan';
import { usePreviousNoteQuery } from '@/hooks/useActivityQueries';
import { useCustomerQuery } from '@/hooks/useCustomerQueries';
import { useVisitDatePresets } from '@/hooks/useVisitDatePresets';
import { toIsoDate, type IsoDate } from '@/utils/isoDate';

type ActivityForm = UseFormReturn<ActivityFormValues, unknown, ActivityInput>;

/** Keeps `nextVisitDate` equal to `suggestedDate` until the user chooses another date. Undefined suspends it. */
function useSuggestedNextVisitDate(
  { getValues, setValue }: ActivityForm,
  suggestedDate: IsoDate | null | undefined,
): void {
  const appliedDateRef = useRef(getValues('nextVisitDate'));

  useEffect(() => {
    if (suggestedDate === undefined || suggestedDate === appliedDateRef.current) return;
    if (getValues('nextVisitDate') !== appliedDateRef.current) return;
    appliedDateRef.current = suggestedDate;
    setValue('nextVisitDate', suggestedDate, { shouldDirty: true });
  }, [suggestedDate, getValues, setValue]);
}

export function ActivityFormFields({
  form,
  activityId,
}: {
  form: ActivityForm;
  activityId: string | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const [customerId, type, occurredAt] = useWatch({ control, name: ['customerId', 'type', 'occurredAt'] });
  const customer = useCustomerQuery(customerId).data;
  const previousNote = usePreviousNoteQuery(
    customerId === null ? null : { customerId, occurredAt, excludedId: activityId },
  ).data;
  const presets = useVisitDatePresets(toIsoDate(occurredAt), customer?.visitInterval ?? null);
  useSuggestedNextVisitDate(
    form,
    customer && activityId === undefined ? suggestNextVisitDate({ type, occurredAt }, customer) : undefined,
  );

  return (
    <>
      <CustomerField
        control={control}
        name="customerId"
        subtitle={previousNote ? t('activities.previousNote', { content: previousNote }) : undefined}
      />
      <ChoiceField
        control={control}
        name="type"
        label={t('activities.fields.type')}
        options={ACTIVITY_TYPES.map((value) => ({ value, label: t(`activities.types.${value}`) }))}
      />
      <DateTimeField
        control={control}
        name="occurredAt"
        label={t('activities.fields.occurredAt')}
        mode="datetime"
      />
      <TextField
        control={control}
        name="content"
        label={t('activities.fields.content')}
        placeholder={t('activities.contentPlaceholder')}
        multiline
      />
      <DateTimeField
        control={control}
        name="nextVisitDate"
        label={t('customers.fields.nextVisitDate')}
        mode="date"
        presets={[{ value: null, label: t('common.none') }, ...presets]}
      />
    </>
  );
}
