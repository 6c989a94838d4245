import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchField } from '@/components/forms/SearchField';
import { Chip, ChipScroller } from '@/components/ui/Chip';
import type { CustomerCounts, CustomerFilter } from '@/database/repositories/customerLists';
import { CUSTOMER_STATUSES } from '@/domain/customer';
import { formatNumber } from '@/utils/numberFormat';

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
      <ChipScroller>
        {[null, ...CUSTOMER_STATUSES].map((status) => (
          <Chip
            key={status ?? 'all'}
            role="radio"
            label={
              status === null
                ? t('common.all')
                : `${t(`customers.statuses.${status}`)} ${formatNumber(counts?.[status] ?? 0)}`
            }
            isSelected={filter.status === status}
            onPress={() => onChange({ ...filter, status })}
          />
        ))}
      </ChipScroller>
    </>
  );
}
