import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchField } from '@/components/forms/SearchField';
import { RadioFilterBar } from '@/components/ui/RadioFilterBar';
import type { CustomerCounts, CustomerFilter } from '@/database/repositories/customerLists';
import { CUSTOMER_STATUSES } from '@/domain/customer';
import { formatNumber, NO_VALUE_TEXT } from '@/utils/numberFormat';

interface CustomerFilterBarProps {
  filter: CustomerFilter;
  counts: CustomerCounts | undefined;
  onChange(filter: CustomerFilter): void;
}

export function CustomerFilterBar({ filter, counts, onChange }: CustomerFilterBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SearchField
        placeholder={t('customers.searchPlaceholder')}
        value={filter.searchText}
        onChangeText={(searchText) => onChange({ ...filter, searchText })}
      />
      <RadioFilterBar
        options={CUSTOMER_STATUSES.map((status) => ({
          value: status,
          label: `${t(`customers.statuses.${status}`)} ${counts ? formatNumber(counts[status]) : NO_VALUE_TEXT}`,
        }))}
        selectedValue={filter.status}
        onSelect={(status) => onChange({ ...filter, status })}
      />
    </>
  );
}
