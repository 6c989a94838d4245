import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/sheets/Sheet';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { usePendingCallStore, type PendingCall } from '@/contexts/pendingCallStore';
import { useAppResume } from '@/hooks/useAppResume';
import { useDateFormatter } from '@/hooks/useLocale';

import type { StackParamList } from '../navigation/types';

/** Offers once to log a call when the user returns from the dialer. */
export function CallLogOffer(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useDateFormatter();
  const [offeredCall, setOfferedCall] = useState<PendingCall | null>(null);

  useAppResume(() => {
    const { pendingCall } = usePendingCallStore.getState();
    if (pendingCall === null) return;
    usePendingCallStore.setState({ pendingCall: null });
    setOfferedCall(pendingCall);
  });

  function dismissOffer(): void {
    setOfferedCall(null);
  }

  function openActivityForm({ customerId, startedAt }: PendingCall): void {
    const params: StackParamList['ActivityForm'] = { customerId, type: 'call', occurredAt: startedAt };
    dismissOffer();
    navigation.dispatch(StackActions.push('ActivityForm', params));
  }

  if (offeredCall === null) return null;
  return (
    <Sheet
      title={t('activities.callOffer.title')}
      onClose={dismissOffer}
      footer={
        <>
          <Button label={t('activities.callOffer.accept')} onPress={() => openActivityForm(offeredCall)} />
          <Button variant="surface" label={t('activities.callOffer.dismiss')} onPress={dismissOffer} />
        </>
      }
    >
      <RowGroup>
        <ListRow
          title={offeredCall.customerName}
          subtitle={formatDateTime(offeredCall.startedAt)}
          leading={<Avatar icon="call-outline" />}
        />
      </RowGroup>
    </Sheet>
  );
}
