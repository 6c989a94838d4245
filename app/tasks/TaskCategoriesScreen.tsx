import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { toSingleSection } from '@/components/layout/listItems';
import { ListLayout } from '@/components/layout/ListLayout';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { ReorderButtons } from '@/components/ui/ReorderButtons';
import { reorderTaskCategories } from '@/database/repositories/taskCategories';
import type { TaskCategory } from '@/database/schema';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useTaskCategoriesQuery } from '@/hooks/useTaskQueries';
import type { LabeledAction } from '@/hooks/useToast';

import { TaskCategorySheet } from './TaskCategorySheet';

export function TaskCategoriesScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useTaskCategoriesQuery();
  const reorderMutation = useDatabaseMutation(reorderTaskCategories);
  const [editor, setEditor] = useState<{ category?: TaskCategory } | null>(null);
  const categories = query.data ?? [];
  const categoryIds = categories.map(({ id }) => id);
  const addAction: LabeledAction = { label: t('tasks.categories.add'), onPress: () => setEditor({}) };

  return (
    <ScreenLayout
      title={t('tasks.categories.title')}
      headerActions={<IconButton variant="primary" icon="add" {...addAction} />}
    >
      <ListLayout
        query={query}
        getSections={(rows) => toSingleSection(rows)}
        getRowKey={(category) => category.id}
        renderRow={(category, categoryIndex) => (
          <ListRow
            title={category.name}
            subtitle={t('tasks.taskCount', { count: category.taskCount })}
            onPress={() => setEditor({ category })}
            actions={
              <ReorderButtons
                items={categoryIds}
                itemIndex={categoryIndex}
                itemName={category.name}
                onReorder={reorderMutation.mutate}
              />
            }
          />
        )}
        emptyState={{ icon: 'pricetags-outline', message: t('tasks.categories.empty'), action: addAction }}
      />
      {editor && (
        <TaskCategorySheet
          category={editor.category}
          otherNames={categories.filter(({ id }) => id !== editor.category?.id).map(({ name }) => name)}
          onClose={() => setEditor(null)}
        />
      )}
    </ScreenLayout>
  );
}
