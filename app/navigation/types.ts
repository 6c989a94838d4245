import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { CustomerFilter } from '@/database/repositories/customerLists';

import type { ActionListRoutes } from '../action-lists/routes';
import type { ActivityRoutes } from '../activities/routes';
import type { BackupRoutes } from '../backup/routes';
import type { CustomerRoutes } from '../customers/routes';
import type { DashboardRoutes } from '../dashboard/routes';
import type { HandbookRoutes } from '../handbook/routes';
import type { KnowledgeRoutes } from '../knowledge/routes';
import type { LockRoutes } from '../lock/routes';
import type { OrderRoutes } from '../orders/routes';
import type { ProductRoutes } from '../products/routes';
import type { ProgressRoutes } from '../progress/routes';
import type { SettingsRoutes } from '../settings/routes';
import type { TaskRoutes } from '../tasks/routes';
import type { TransferRoutes } from '../transfer/routes';

export type TabParamList = {
  Home: undefined;
  Customers: { filter: CustomerFilter } | undefined;
  Orders: undefined;
  Tasks: undefined;
};

export type StackParamList = { Tabs: NavigatorScreenParams<TabParamList> | undefined } & ActionListRoutes &
  ActivityRoutes &
  BackupRoutes &
  CustomerRoutes &
  DashboardRoutes &
  HandbookRoutes &
  KnowledgeRoutes &
  LockRoutes &
  OrderRoutes &
  ProductRoutes &
  ProgressRoutes &
  SettingsRoutes &
  TaskRoutes &
  TransferRoutes;

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<StackParamList, Name>;

/** Maps each route of a feature to its screen. A form slides up and has a close button in place of the back arrow. */
export type ScreenRegistry<Routes> = {
  [Name in keyof Routes & keyof StackParamList]: {
    component: ComponentType<ScreenProps<Name>>;
    isForm?: boolean;
  };
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
