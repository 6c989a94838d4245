import type { ActivityType } from '@/domain/activity';
import type { IsoDateTime } from '@/utils/isoDate';

import { ActivityFormScreen } from './ActivityFormScreen';
import { ActivitySearchScreen } from './ActivitySearchScreen';
import type { ScreenRegistry } from '../navigation/types';

export type ActivityRoutes = {
  /** Edits `activityId`, or creates an activity with the other parameters as initial values. */
  ActivityForm: { activityId?: string; customerId?: string; type?: ActivityType; occurredAt?: IsoDateTime };
  ActivitySearch: undefined;
};

export const ACTIVITY_SCREENS: ScreenRegistry<ActivityRoutes> = {
  ActivityForm: { component: ActivityFormScreen, isForm: true },
  ActivitySearch: { component: ActivitySearchScreen },
};
