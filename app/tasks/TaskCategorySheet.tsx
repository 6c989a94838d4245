import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/forms/TextField';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { FormSheet } from '@/components/sheets/FormSheet';
import { TextButton } from '@/components/ui/TextButton';
import { deleteTaskCategory, saveTaskCategory } from '@/database/repositories/taskCategories';
import type { TaskCategory } from '@/database/schema';
import { createTaskCategorySchema } from '@/domain/task';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';

interface TaskCategorySheetProps {
  /** Undefined for a new category. */
  category: TaskCategory | undefined;
  otherNames: string[];
  onClose(): void;
}

export function TaskCategorySheet({ category, otherNames, onClose }: TaskCategorySheetProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const saveMutation = useDatabaseMutation(saveTaskCategory);
  const deleteMutation = useDatabaseMutation(deleteTaskCategory, onClose);
  const form = useForm({
    resolver: zodResolver(createTaskCategorySchema(otherNames)),
    defaultValues: { name: category?.name ?? '' },
  });

  if (category && isConfirmingDelete) {
    return (
      <ConfirmSheet
        title={t('tasks.categories.deleteTitle', { name: category.name })}
        message={t('tasks.categories.deleteMessage')}
        confirmLabel={t('common.delete')}
        isBusy={deleteMutation.isPending}
        onConfirm={() => deleteMutation.mutate(category.id)}
        onClose={() => setIsConfirmingDelete(false)}
      />
    );
  }
  return (
    <FormSheet
      title={category ? t('tasks.categories.edit') : t('tasks.categories.add')}
      form={form}
      onSubmit={(input) => saveMutation.mutateAsync({ ...input, id: category?.id })}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('tasks.categories.name')}
        autoFocus={!category}
      />
      {category && (
        <TextButton
          color="dangerText"
          label={t('tasks.categories.delete')}
          onPress={() => setIsConfirmingDelete(true)}
        />
      )}
    </FormSheet>
  );
}
