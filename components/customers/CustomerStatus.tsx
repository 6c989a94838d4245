import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '@/constants/tokens';
import type { Customer } from '@/database/schema';
import type { CustomerStatus } from '@/domain/customer';
import { removeLegalForm } from '@/domain/customerSortKey';

import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';

const STATUS_TONES: Record<CustomerStatus, Tone> = {
  ongoing: 'success',
  prospect: 'primary',
  suspended: 'neutral',
};

interface CustomerAvatarProps {
  customer: Pick<Customer, 'name' | 'status'>;
  isLarge?: boolean;
}

/** The first character of the name, tinted by status. */
export function CustomerAvatar({ customer, isLarge }: CustomerAvatarProps): ReactNode {
  const [initial] = removeLegalForm(customer.name).normalize('NFKC').toUpperCase();
  return <Avatar initial={initial} tone={STATUS_TONES[customer.status]} isLarge={isLarge} />;
}

export function CustomerStatusBadge({ status }: { status: CustomerStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`customers.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
