export type ProgressRoutes = {
  SalesProgress: undefined;
};

export const PROGRESS_SCREENS = {};
