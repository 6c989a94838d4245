import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { TYPOGRAPHY } from '@/constants/tokens';
import { useAutoArchive } from '@/hooks/useAutoArchive';
import { useNotificationTaps } from '@/hooks/useNotificationTaps';
import { useReminderSync } from '@/hooks/useReminderSync';
import { useActiveTaskCountQuery } from '@/hooks/useTaskQueries';
import { useThemeColors } from '@/hooks/useThemeColors';

import type { TabParamList } from './types';
import { CustomerListScreen } from '../customers/CustomerListScreen';
import { DashboardTabScreen } from '../dashboard/DashboardTabScreen';
import { OrderListScreen } from '../orders/OrderListScreen';
import { TaskListScreen } from '../tasks/TaskListScreen';

const TAB_BAR_HEIGHT = 56;

const Tabs = createBottomTabNavigator<TabParamList>();

function buildTabOptions(
  title: string,
  icon: 'home' | 'people' | 'receipt' | 'checkbox',
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size={24}
        color={focused ? 'primaryText' : 'textSecondary'}
      />
    ),
  };
}

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const activeTaskCount = useActiveTaskCountQuery().data;

  // The tabs are the root of the stack, so these hooks stay mounted below every other screen.
  useReminderSync();
  useAutoArchive();
  useNotificationTaps();

  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: TYPOGRAPHY.badge,
        tabBarBadgeStyle: { fontSize: TYPOGRAPHY.badge.fontSize, fontWeight: TYPOGRAPHY.badge.fontWeight },
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tabs.Screen
        name="Home"
        component={DashboardTabScreen}
        options={buildTabOptions(t('shell.tabs.dashboard'), 'home')}
      />
      <Tabs.Screen
        name="Customers"
        component={CustomerListScreen}
        options={buildTabOptions(t('shell.tabs.customers'), 'people')}
      />
      <Tabs.Screen
        name="Orders"
        component={OrderListScreen}
        options={buildTabOptions(t('shell.tabs.orders'), 'receipt')}
      />
      <Tabs.Screen
        name="Tasks"
        component={TaskListScreen}
        options={{
          ...buildTabOptions(t('shell.tabs.tasks'), 'checkbox'),
          tabBarBadge: activeTaskCount === 0 ? undefined : activeTaskCount,
        }}
      />
    </Tabs.Navigator>
  );
}
