import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CustomerAvatar, CustomerStatusBadge } from '@/components/customers/CustomerStatus';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { RecordHeading } from '@/components/ui/RecordHeading';
import { SPACING } from '@/constants/tokens';
import type { Customer } from '@/database/schema';
import { useContactActions } from '@/hooks/useContactActions';

const MAP_BUTTONS = [
  { kind: 'map', icon: 'map-outline' },
  { kind: 'route', icon: 'navigate-outline' },
] as const;

export function CustomerContactHeader({ customer }: { customer: Customer }): ReactNode {
  const { t } = useTranslation();
  const { startCall, openAddress } = useContactActions();

  return (
    <>
      <View style={styles.identity}>
        <CustomerAvatar customer={customer} isLarge />
        <View style={styles.names}>
          {customer.kana !== '' && (
            <AppText variant="caption" color="textSecondary">
              {customer.kana}
            </AppText>
          )}
          <View style={styles.nameLine}>
            <RecordHeading title={customer.name} style={styles.name} />
            <CustomerStatusBadge status={customer.status} />
          </View>
          {customer.address !== null && (
            <AppText variant="secondary" color="textSecondary" selectable>
              {customer.address}
            </AppText>
          )}
        </View>
      </View>
      <View style={styles.buttons}>
        <Button
          variant="surface"
          icon="call-outline"
          label={t('customers.call')}
          disabled={customer.phone === null}
          onPress={() => startCall(customer)}
          style={styles.button}
        />
        {MAP_BUTTONS.map(({ kind, icon }) => (
          <Button
            key={kind}
            variant="surface"
            icon={icon}
            label={t(`customers.${kind}`)}
            disabled={customer.address === null}
            onPress={() => openAddress(kind, customer.address)}
            style={styles.button}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  names: { flex: 1 },
  nameLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  name: { flexShrink: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: '30%', paddingHorizontal: SPACING.sm },
});
