import type { IsoDate } from '@/utils/isoDate';

import { NeedsActionScreen } from './NeedsActionScreen';
import type { ScreenRegistry } from '../navigation/types';
import { DailyReportScreen } from '../report/DailyReportScreen';
import { ScheduleScreen } from '../schedule/ScheduleScreen';
import { GlobalSearchScreen } from '../search/GlobalSearchScreen';

export type DashboardRoutes = {
  NeedsAction: undefined;
  Schedule: undefined;
  /** Opens on today without a `date`. */
  DailyReport: { date: IsoDate } | undefined;
  GlobalSearch: undefined;
};

export const DASHBOARD_SCREENS: ScreenRegistry<DashboardRoutes> = {
  NeedsAction: { component: NeedsActionScreen },
  Schedule: { component: ScheduleScreen },
  DailyReport: { component: DailyReportScreen },
  GlobalSearch: { component: GlobalSearchScreen },
};
