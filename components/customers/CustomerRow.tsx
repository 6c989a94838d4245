import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';

import type { Customer } from '@/database/schema';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';

import { CustomerAvatar } from './CustomerStatus';
import { HighlightedText } from '../ui/HighlightedText';
import { ListRow } from '../ui/ListRow';

interface CustomerRowProps extends Pick<
  ComponentProps<typeof ListRow>,
  'leading' | 'subtitle' | 'trailing' | 'actions'
> {
  customer: Pick<Customer, 'id' | 'name' | 'status'>;
  searchText?: string;
}

/** A row that opens the customer's detail. A narrow layout omits the avatar, to leave the width to the name. */
export function CustomerRow({ customer, searchText = '', ...rowProps }: CustomerRowProps): ReactNode {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  return (
    <ListRow
      title={<HighlightedText text={customer.name} searchText={searchText} />}
      leading={!isNarrow && <CustomerAvatar customer={customer} />}
      onPress={() => navigation.navigate('CustomerDetail', { customerId: customer.id })}
      {...rowProps}
    />
  );
}
