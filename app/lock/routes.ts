import { DisableLockScreen } from './DisableLockScreen';
import { PasscodeSetupScreen } from './PasscodeSetupScreen';
import type { ScreenRegistry } from '../navigation/types';

export type LockRoutes = {
  PasscodeSetup: undefined;
  DisableLock: undefined;
};

export const LOCK_SCREENS: ScreenRegistry<LockRoutes> = {
  PasscodeSetup: { component: PasscodeSetupScreen, isForm: true },
  DisableLock: { component: DisableLockScreen, isForm: true },
};
