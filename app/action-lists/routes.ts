export type ActionListRoutes = {
  ActionLists: undefined;
  ActionRun: { runId: string };
};

export const ACTION_LIST_SCREENS = {};
