import { max as getLatestDate } from 'date-fns/max';
import { useEffect, useState, type ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/forms/ChoiceField';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { useToday } from '@/contexts/TodayContext';
import { TASK_REPEATS, type TaskInput } from '@/domain/task';
import { listDuePresets, listReminderPresets, shiftReminder } from '@/domain/taskTimes';
import { useAppResume } from '@/hooks/useAppResume';
import { useIsPastDue } from '@/hooks/useIsPastDue';
import { parseIsoDate } from '@/utils/isoDate';

export interface TaskFieldProps {
  form: UseFormReturn<TaskInput>;
}

/** Moves `reminderAt` by the same interval whenever the user changes `dueAt`. */
function useReminderOffset({ subscribe, getValues, setValue }: UseFormReturn<TaskInput>): void {
  useEffect(() => {
    let lastDueAt = getValues('dueAt');
    return subscribe({
      formState: { values: true },
      callback: ({ name, values: { dueAt, reminderAt } }) => {
        const shiftedReminderAt = shiftReminder(reminderAt, lastDueAt, dueAt);
        lastDueAt = dueAt;
        // Restoring a draft replaces both values and has no `name`.
        if (name === 'dueAt' && shiftedReminderAt !== reminderAt) {
          setValue('reminderAt', shiftedReminderAt, { shouldDirty: true });
        }
      },
    });
  }, [subscribe, getValues, setValue]);
}

export function TaskDueField({ form }: TaskFieldProps): ReactNode {
  const { t } = useTranslation();
  const [shownAt, setShownAt] = useState(() => new Date());
  useAppResume(() => setShownAt(new Date()));
  // The form can stay open across midnight.
  const now = getLatestDate([shownAt, parseIsoDate(useToday())]);

  return (
    <DateTimeField
      control={form.control}
      name="dueAt"
      label={t('tasks.fields.dueAt')}
      mode="datetime"
      isClearable
      presets={listDuePresets(now).map(({ name, value }) => ({ value, label: t(`tasks.presets.${name}`) }))}
    />
  );
}

export function TaskReminderField({ form }: TaskFieldProps): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const [dueAt, reminderAt, done] = useWatch({ control, name: ['dueAt', 'reminderAt', 'done'] });
  const isReminderPast = useIsPastDue({ dueAt: reminderAt ?? dueAt, done });
  const presets = dueAt === null ? undefined : listReminderPresets(dueAt);
  useReminderOffset(form);

  return (
    <DateTimeField
      control={control}
      name="reminderAt"
      placeholder={presets ? t('tasks.presets.atDueTime') : undefined}
      label={t('tasks.fields.reminderAt')}
      hint={isReminderPast ? t('tasks.pastReminderHint') : undefined}
      mode="datetime"
      isClearable
      presets={presets?.map(({ name, value }) => ({ value, label: t(`tasks.presets.${name}`) }))}
    />
  );
}

export function TaskRepeatField({ form: { control, clearErrors } }: TaskFieldProps): ReactNode {
  const { t } = useTranslation();
  const repeat = useWatch({ control, name: 'repeat' });

  // The form revalidates only the changed field, but `repeat` determines whether `dueAt` is required.
  useEffect(() => {
    if (repeat === null) clearErrors('dueAt');
  }, [repeat, clearErrors]);

  return (
    <ChoiceField
      control={control}
      name="repeat"
      label={t('tasks.fields.repeat')}
      hint={repeat === null ? undefined : t('tasks.repeatHint')}
      options={[
        { value: null, label: t('tasks.noRepeat') },
        ...TASK_REPEATS.map((value) => ({ value, label: t(`tasks.repeats.${value}`) })),
      ]}
    />
  );
}
