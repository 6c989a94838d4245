import { useNavigation } from '@react-navigation/native';
import { useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RecordBoundary } from '@/components/layout/RecordBoundary';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { Button } from '@/components/ui/Button';
import { HeaderEditButton } from '@/components/ui/HeaderEditButton';
import { SubTabBar } from '@/components/ui/SubTabBar';
import { SPACING } from '@/constants/tokens';
import type { CustomerOverview } from '@/database/repositories/customerOverview';
import { useCustomerOverviewQuery } from '@/hooks/useCustomerQueries';

import { CustomerContactHeader } from './CustomerContactHeader';
import { CustomerSummaryCard } from './CustomerSummaryCard';
import type { CustomerTabProps } from './customerTabProps';
import { DeleteCustomerButton } from './DeleteCustomerButton';
import { CustomerActionListsTab } from '../action-lists/CustomerActionListsTab';
import { CustomerActivitiesTab } from '../activities/CustomerActivitiesTab';
import { CustomerDocumentsTab } from '../handbook/CustomerDocumentsTab';
import type { ScreenProps } from '../navigation/types';
import { CustomerOrdersTab } from '../orders/CustomerOrdersTab';
import { CustomerTasksTab } from '../tasks/CustomerTasksTab';

const TAB_NAMES = ['activities', 'orders', 'tasks', 'documents', 'actionLists'] as const;
type TabName = (typeof TAB_NAMES)[number];

const TAB_COMPONENTS: Record<TabName, ComponentType<CustomerTabProps>> = {
  activities: CustomerActivitiesTab,
  orders: CustomerOrdersTab,
  tasks: CustomerTasksTab,
  documents: CustomerDocumentsTab,
  actionLists: CustomerActionListsTab,
};

function CreateButtons({ customerId }: { customerId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.createButtons}>
      <Button
        variant="tonal"
        icon="add"
        label={t('customers.addTask')}
        aria-label={t('tasks.add')}
        onPress={() => navigation.navigate('TaskForm', { customerId })}
        style={styles.secondaryButton}
      />
      <Button
        variant="tonal"
        icon="add"
        label={t('customers.addOrder')}
        aria-label={t('orders.add')}
        onPress={() => navigation.navigate('OrderForm', { customerId })}
        style={styles.secondaryButton}
      />
      <Button
        icon="create-outline"
        label={t('activities.log')}
        onPress={() => navigation.navigate('ActivityForm', { customerId })}
        style={styles.primaryButton}
      />
    </View>
  );
}

function CustomerProfile({ overview }: { overview: CustomerOverview }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [selectedTab, setSelectedTab] = useState<TabName>('activities');
  const { customer } = overview;
  const TabComponent = TAB_COMPONENTS[selectedTab];

  return (
    <ScreenLayout
      title=""
      headerActions={
        <>
          <DeleteCustomerButton customer={customer} />
          <HeaderEditButton
            onPress={() => navigation.navigate('CustomerForm', { customerId: customer.id })}
          />
        </>
      }
      footer={<CreateButtons customerId={customer.id} />}
    >
      <TabComponent
        customerId={customer.id}
        header={
          <View style={styles.header}>
            <CustomerContactHeader customer={customer} />
            <CustomerSummaryCard overview={overview} />
            <SubTabBar
              tabs={TAB_NAMES.map((value) => ({ value, label: t(`customers.tabs.${value}`) }))}
              selectedValue={selectedTab}
              onSelect={setSelectedTab}
            />
          </View>
        }
      />
    </ScreenLayout>
  );
}

export function CustomerProfileScreen({ route }: ScreenProps<'CustomerDetail'>): ReactNode {
  const query = useCustomerOverviewQuery(route.params.customerId);
  return (
    <RecordBoundary query={query}>{(overview) => <CustomerProfile overview={overview} />}</RecordBoundary>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  createButtons: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  secondaryButton: { flexGrow: 1, gap: 0, paddingHorizontal: 6 },
  primaryButton: { flexGrow: 2, paddingHorizontal: SPACING.sm },
});
