import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { VisitPlanSheet } from '@/components/customers/VisitPlanSheet';
import { Sheet } from '@/components/sheets/Sheet';
import { RowGroup } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { useToday } from '@/contexts/TodayContext';
import type { CustomerSummary } from '@/database/repositories/customerLists';
import { useContactActions } from '@/hooks/useContactActions';
import { useDateFormatter } from '@/hooks/useLocale';

interface CustomerActionSheetProps {
  customer: CustomerSummary;
  onClose(): void;
}

/** Offers call, route, log visit, order and postpone for a customer of the schedule. */
export function CustomerActionSheet({ customer, onClose }: CustomerActionSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { formatDateWithWeekday } = useDateFormatter();
  const { startCall, openAddress } = useContactActions();
  const [isPostponing, setIsPostponing] = useState(false);
  const { id: customerId, phone, address, nextVisitDate } = customer;

  function runAction(action: () => void): void {
    onClose();
    action();
  }

  if (isPostponing) {
    const baseDate = nextVisitDate !== null && nextVisitDate > today ? nextVisitDate : today;
    return <VisitPlanSheet customer={customer} baseDate={baseDate} onClose={onClose} />;
  }
  return (
    <Sheet title={customer.name} onClose={onClose}>
      <RowGroup>
        <MenuRow
          icon="call-outline"
          label={t('customers.call')}
          value={phone ?? t('common.notSet')}
          trailing={null}
          disabled={phone === null}
          onPress={() => runAction(() => startCall(customer))}
        />
        <MenuRow
          icon="navigate-outline"
          label={t('customers.route')}
          value={address ?? t('common.notSet')}
          trailing={null}
          disabled={address === null}
          onPress={() => runAction(() => openAddress('route', address))}
        />
      </RowGroup>
      <RowGroup>
        <MenuRow
          icon="create-outline"
          label={t('schedule.logVisit')}
          onPress={() => runAction(() => navigation.navigate('ActivityForm', { customerId }))}
        />
        <MenuRow
          icon="receipt-outline"
          label={t('orders.add')}
          onPress={() => runAction(() => navigation.navigate('OrderForm', { customerId }))}
        />
        <MenuRow
          icon="calendar-outline"
          label={nextVisitDate === null ? t('schedule.planNextVisit') : t('schedule.postpone')}
          value={nextVisitDate === null ? undefined : formatDateWithWeekday(nextVisitDate)}
          onPress={() => setIsPostponing(true)}
        />
      </RowGroup>
    </Sheet>
  );
}
