export type LockRoutes = {
  PasscodeSetup: undefined;
};

export const LOCK_SCREENS = {};
