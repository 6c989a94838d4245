import type { ImportKind } from '@/services/import/ImportPlan';

import { ImportScreen } from './ImportScreen';
import { TransferScreen } from './TransferScreen';
import type { ScreenRegistry } from '../navigation/types';

export type TransferRoutes = {
  Transfer: undefined;
  Import: { kind: ImportKind };
};

export const TRANSFER_SCREENS: ScreenRegistry<TransferRoutes> = {
  Transfer: { component: TransferScreen },
  Import: { component: ImportScreen, isForm: true },
};
