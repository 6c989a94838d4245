import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';

import { CustomerPickerSheet } from '@/components/customers/CustomerPickerSheet';
import { OptionSheet } from '@/components/sheets/OptionSheet';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipScroller } from '@/components/ui/ChipScroller';
import { DEFAULT_TASK_FILTER, type TaskFilter } from '@/database/repositories/taskLists';
import { useCustomerQuery } from '@/hooks/useCustomerQueries';
import { useTaskCategoriesQuery } from '@/hooks/useTaskQueries';

const EDIT_CATEGORIES_OPTION = Symbol('editCategories');

interface RecordFilterChipProps {
  selectedId: string | null;
  onChange(selectedId: string | null): void;
}

function CategoryFilterChip({ selectedId, onChange }: RecordFilterChipProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const categories = useTaskCategoriesQuery().data ?? [];
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Chip
        label={categories.find(({ id }) => id === selectedId)?.name ?? t('tasks.fields.category')}
        trailingIcon="chevron-down"
        isSelected={selectedId !== null}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet<string | null | typeof EDIT_CATEGORIES_OPTION>
          title={t('tasks.fields.category')}
          options={[
            { value: null, label: t('common.all') },
            ...categories.map(({ id, name }) => ({ value: id, label: name })),
            { value: EDIT_CATEGORIES_OPTION, label: t('tasks.categories.manage'), icon: 'create-outline' },
          ]}
          selectedValue={selectedId}
          onSelect={(value) =>
            value === EDIT_CATEGORIES_OPTION ? navigation.navigate('TaskCategories') : onChange(value)
          }
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

function CustomerFilterChip({ selectedId, onChange }: RecordFilterChipProps): ReactNode {
  const { t } = useTranslation();
  const customer = useCustomerQuery(selectedId).data;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectCustomer(customerId: string | null): void {
    setIsSheetOpen(false);
    onChange(customerId);
  }

  return (
    <>
      <Chip
        label={customer?.name ?? t('customers.customer')}
        trailingIcon="chevron-down"
        isSelected={selectedId !== null}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <CustomerPickerSheet
          selectedIds={[selectedId]}
          onSelect={({ id }) => selectCustomer(id === selectedId ? null : id)}
          onClose={() => setIsSheetOpen(false)}
          footer={
            selectedId !== null && (
              <Button
                variant="surface"
                label={t('tasks.allCustomers')}
                onPress={() => selectCustomer(null)}
              />
            )
          }
        />
      )}
    </>
  );
}

export function TaskFilterBar({
  filter,
  onChange,
}: {
  filter: TaskFilter;
  onChange(filter: TaskFilter): void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipScroller>
      <Chip
        role="radio"
        label={t('common.all')}
        isSelected={shallow(filter, DEFAULT_TASK_FILTER)}
        onPress={() => onChange(DEFAULT_TASK_FILTER)}
      />
      <Chip
        role="checkbox"
        label={t('tasks.fields.important')}
        isSelected={filter.isImportantOnly}
        onPress={() => onChange({ ...filter, isImportantOnly: !filter.isImportantOnly })}
      />
      <CategoryFilterChip
        selectedId={filter.categoryId}
        onChange={(categoryId) => onChange({ ...filter, categoryId })}
      />
      <CustomerFilterChip
        selectedId={filter.customerId}
        onChange={(customerId) => onChange({ ...filter, customerId })}
      />
      <Chip
        role="checkbox"
        label={t('tasks.archived')}
        isSelected={filter.isArchived}
        onPress={() => onChange({ ...filter, isArchived: !filter.isArchived })}
      />
    </ChipScroller>
  );
}
