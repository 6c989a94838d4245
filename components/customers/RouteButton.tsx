import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Customer } from '@/database/schema';
import { useContactActions } from '@/hooks/useContactActions';

import { IconButton } from '../ui/IconButton';

export function RouteButton({ customer }: { customer: Pick<Customer, 'name' | 'address'> }): ReactNode {
  const { t } = useTranslation();
  const { openAddress } = useContactActions();
  return (
    <IconButton
      variant="neutral"
      icon="navigate-outline"
      label={t('customers.routeTo', { name: customer.name })}
      disabled={customer.address === null}
      onPress={() => openAddress('route', customer.address)}
    />
  );
}
