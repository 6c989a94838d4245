import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CustomerRow } from '@/components/customers/CustomerRow';
import { FollowUpStatusText } from '@/components/customers/FollowUpStatusText';
import { RouteButton } from '@/components/customers/RouteButton';
import { IconButton } from '@/components/ui/IconButton';
import type { CustomerSummary } from '@/database/repositories/customerLists';

export function FollowUpRow({ customer }: { customer: CustomerSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <CustomerRow
      customer={customer}
      subtitle={<FollowUpStatusText customer={customer} />}
      actions={
        <>
          <RouteButton customer={customer} />
          <IconButton
            variant="tonal"
            icon="create-outline"
            label={t('activities.logVisitTo', { name: customer.name })}
            onPress={() => navigation.navigate('ActivityForm', { customerId: customer.id })}
          />
        </>
      }
    />
  );
}
