import { NeedsActionScreen } from './NeedsActionScreen';
import type { ScreenRegistry } from '../navigation/types';
import { ScheduleScreen } from '../schedule/ScheduleScreen';

export type DashboardRoutes = {
  NeedsAction: undefined;
  Schedule: undefined;
};

export const DASHBOARD_SCREENS: ScreenRegistry<DashboardRoutes> = {
  NeedsAction: { component: NeedsActionScreen },
  Schedule: { component: ScheduleScreen },
};
