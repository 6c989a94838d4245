import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CustomerSummary } from '@/database/repositories/customerLists';
import { useCustomerListQuery } from '@/hooks/useCustomerQueries';

import { CustomerAvatar } from './CustomerStatus';
import { SearchField } from '../forms/SearchField';
import { toSingleSection } from '../layout/listItems';
import { ListLayout } from '../layout/ListLayout';
import { Sheet } from '../sheets/Sheet';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

interface CustomerPickerSheetProps {
  selectedIds: (string | null)[];
  /** The sheet stays open, so the caller decides between single and multiple selection. */
  onSelect(customer: CustomerSummary): void;
  /** Shows an empty circle on each unselected row. */
  isMultiSelect?: boolean;
  onClose(): void;
  title?: string;
  footer?: ReactNode;
}

// The search state is inside the portal, so that each keystroke updates the input and its value in one render.
function CustomerChoices({
  selectedIds,
  onSelect,
  isMultiSelect,
}: Pick<CustomerPickerSheetProps, 'selectedIds' | 'onSelect' | 'isMultiSelect'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const query = useCustomerListQuery({ searchText, status: null }, 'kana');
  const unselectedIcon = isMultiSelect && <Icon name="ellipse-outline" size={24} color="controlBorder" />;

  return (
    <ListLayout
      query={query}
      toolbar={
        <SearchField
          placeholder={t('customers.searchPlaceholder')}
          value={searchText}
          onChangeText={setSearchText}
        />
      }
      getSections={toSingleSection<CustomerSummary>}
      getRowKey={(customer) => customer.id}
      renderRow={(customer) => (
        <ListRow
          role="checkbox"
          aria-checked={selectedIds.includes(customer.id)}
          title={customer.name}
          subtitle={customer.address}
          leading={<CustomerAvatar customer={customer} />}
          trailing={
            selectedIds.includes(customer.id) ? <Icon name="checkmark-circle" size={24} /> : unselectedIcon
          }
          onPress={() => onSelect(customer)}
        />
      )}
      emptyState={{
        icon: 'people-outline',
        message: t('customers.empty'),
        action: {
          label: t('customers.add'),
          onPress: () => navigation.navigate('CustomerForm', { returnsToCaller: true }),
        },
      }}
      onClearFilters={searchText === '' ? undefined : () => setSearchText('')}
    />
  );
}

export function CustomerPickerSheet({
  title,
  onClose,
  footer,
  ...choiceProps
}: CustomerPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={title ?? t('customers.choose')} isFullHeight footer={footer} onClose={onClose}>
      <CustomerChoices {...choiceProps} />
    </Sheet>
  );
}
