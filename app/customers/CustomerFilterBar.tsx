import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchField } from '@/components/forms/SearchField';
import { RadioFilterBar } from '@/components/ui/RadioFilterBar';
import type { CustomerCounts, CustomerFilter } from '@/database/repositories/customerLists';
import { CUSTOMER_STATUSES, type CustomerStatus } from '@/domain/customer';
import { formatNumber } from '@/utils/numberFormat';

interface CustomerFilterBarProps {
  filter: CustomerFilter;
  counts: CustomerCounts | undefined;
  onChange(filter: CustomerFilter): void;
}

export function CustomerFilterBar({ filter, counts, onChange }: CustomerFilterBarProps): ReactNode {
  const { t } = useTranslation();

  function formatStatusLabel(status: CustomerStatus): string {
    const statusName = t(`customers.statuses.${status}`);
    return counts ? `${statusName} ${formatNumber(counts[status])}` : statusName;
  }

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
          label: formatStatusLabel(status),
        }))}
        selectedValue={filter.status}
        onSelect={(status) => onChange({ ...filter, status })}
      />
    </>
  );
}
