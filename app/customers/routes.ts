import { CustomerFormScreen } from './CustomerFormScreen';
import { CustomerProfileScreen } from './CustomerProfileScreen';
import type { ScreenRegistry } from '../navigation/types';

export type CustomerRoutes = {
  CustomerDetail: { customerId: string };
  /** A new customer's detail opens after saving, unless `returnsToCaller` is true. */
  CustomerForm: { customerId?: string; returnsToCaller?: boolean };
};

export const CUSTOMER_SCREENS: ScreenRegistry<CustomerRoutes> = {
  CustomerDetail: { component: CustomerProfileScreen },
  CustomerForm: { component: CustomerFormScreen, isForm: true },
};
