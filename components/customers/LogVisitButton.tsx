import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Customer } from '@/database/schema';

import { IconButton } from '../ui/IconButton';

export function LogVisitButton({ customer }: { customer: Pick<Customer, 'id' | 'name'> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      variant="tonal"
      icon="create-outline"
      label={t('activities.logVisitTo', { name: customer.name })}
      onPress={() => navigation.navigate('ActivityForm', { customerId: customer.id })}
    />
  );
}
