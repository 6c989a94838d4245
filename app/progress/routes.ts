import { SalesProgressScreen } from './SalesProgressScreen';
import type { ScreenRegistry } from '../navigation/types';

export type ProgressRoutes = {
  SalesProgress: undefined;
};

export const PROGRESS_SCREENS: ScreenRegistry<ProgressRoutes> = {
  SalesProgress: { component: SalesProgressScreen },
};
