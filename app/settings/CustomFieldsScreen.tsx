import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { toSingleSection } from '@/components/layout/listItems';
import { ListLayout } from '@/components/layout/ListLayout';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { ReorderButtons } from '@/components/ui/ReorderButtons';
import { reorderCustomFields, type CustomFieldUsage } from '@/database/repositories/customFields';
import { useCustomFieldsQuery } from '@/hooks/useCustomFieldQueries';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import type { LabeledAction } from '@/hooks/useToast';
import { joinDetails } from '@/utils/text';

import { CustomFieldSheet } from './CustomFieldSheet';

export function CustomFieldsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useCustomFieldsQuery();
  const reorderMutation = useDatabaseMutation(reorderCustomFields);
  const [editor, setEditor] = useState<{ field?: CustomFieldUsage } | null>(null);
  const fields = query.data ?? [];
  const addAction: LabeledAction = { label: t('customFields.add'), onPress: () => setEditor({}) };

  return (
    <ScreenLayout
      title={t('customFields.title')}
      headerActions={<IconButton variant="primary" icon="add" {...addAction} />}
    >
      <ListLayout
        query={query}
        getSections={(rows) => toSingleSection(rows)}
        getRowKey={(field) => field.id}
        renderRow={(field, fieldIndex) => (
          <ListRow
            title={field.label}
            subtitle={joinDetails([
              t(`customFields.types.${field.type}`),
              t('customFields.valueCount', { count: field.valueCount }),
            ])}
            onPress={() => setEditor({ field })}
            actions={
              <ReorderButtons
                items={fields}
                itemIndex={fieldIndex}
                itemName={field.label}
                onReorder={(reorderedFields) => reorderMutation.mutate(reorderedFields.map(({ id }) => id))}
              />
            }
          />
        )}
        emptyState={{ icon: 'options-outline', message: t('customFields.empty'), action: addAction }}
      />
      {editor && (
        <CustomFieldSheet
          field={editor.field}
          otherLabels={fields.filter(({ id }) => id !== editor.field?.id).map(({ label }) => label)}
          onClose={() => setEditor(null)}
        />
      )}
    </ScreenLayout>
  );
}
