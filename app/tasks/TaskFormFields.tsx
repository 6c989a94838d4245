import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CustomerField } from '@/components/customers/CustomerField';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { TextField } from '@/components/forms/TextField';
import { RowGroup } from '@/components/ui/Card';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TASK_PRIORITIES } from '@/domain/task';
import { useTaskCategoriesQuery } from '@/hooks/useTaskQueries';

import { TaskDueField, TaskReminderField, TaskRepeatField, type TaskFieldProps } from './TaskScheduleFields';

function TaskCategoryField({ form: { control } }: TaskFieldProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { field } = useController({ control, name: 'categoryId' });
  const categories = useTaskCategoriesQuery().data ?? [];
  const selectedId = categories.find(({ id }) => id === field.value)?.id ?? null;

  return (
    <FieldFrame label={t('tasks.fields.category')}>
      <ChipGroup>
        {[{ id: null, name: t('common.none') }, ...categories].map(({ id, name }) => (
          <Chip
            key={String(id)}
            role="radio"
            label={name}
            isSelected={id === selectedId}
            onPress={() => field.onChange(id)}
          />
        ))}
        <Chip
          label={t('common.edit')}
          aria-label={t('tasks.categories.manage')}
          leadingIcon="create-outline"
          onPress={() => navigation.navigate('TaskCategories')}
        />
      </ChipGroup>
    </FieldFrame>
  );
}

function TaskStateFields({ form: { control, getValues, setValue } }: TaskFieldProps): ReactNode {
  const { t } = useTranslation();
  const { field: importantField } = useController({ control, name: 'important' });
  const { field: doneField } = useController({ control, name: 'done' });

  function changeDone(done: boolean): void {
    if (done && getValues('completedAt') === null) setValue('completedAt', new Date().toISOString());
    doneField.onChange(done);
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="star-outline"
          label={t('tasks.fields.important')}
          value={importantField.value}
          onChange={importantField.onChange}
        />
        <SwitchRow
          icon="checkmark-circle-outline"
          label={t('tasks.fields.done')}
          value={doneField.value}
          onChange={changeDone}
        />
      </RowGroup>
      {doneField.value && (
        <DateTimeField
          control={control}
          name="completedAt"
          label={t('tasks.fields.completedAt')}
          mode="datetime"
        />
      )}
    </>
  );
}

export function TaskFormFields({ form, isNew }: TaskFieldProps & { isNew: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        control={form.control}
        name="title"
        label={t('tasks.fields.title')}
        placeholder={t('tasks.titlePlaceholder')}
        autoFocus={isNew}
      />
      <TaskDueField form={form} />
      <CustomerField control={form.control} name="customerId" isOptional />
      <TaskCategoryField form={form} />
      <ChoiceField
        control={form.control}
        name="priority"
        label={t('tasks.fields.priority')}
        options={TASK_PRIORITIES.map((value) => ({ value, label: t(`tasks.priorities.${value}`) }))}
      />
      <TaskStateFields form={form} />
      <TaskReminderField form={form} />
      <TaskRepeatField form={form} />
    </>
  );
}
