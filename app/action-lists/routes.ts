import { ActionListsScreen } from './ActionListsScreen';
import { ActionRunScreen } from './ActionRunScreen';
import { ActionTemplateFormScreen } from './ActionTemplateFormScreen';
import type { ScreenRegistry } from '../navigation/types';

export type ActionListRoutes = {
  ActionLists: undefined;
  /** Edits `templateId`, or creates a template when it is undefined. */
  ActionTemplateForm: { templateId?: string };
  ActionRun: { runId: string };
};

export const ACTION_LIST_SCREENS: ScreenRegistry<ActionListRoutes> = {
  ActionLists: { component: ActionListsScreen },
  ActionTemplateForm: { component: ActionTemplateFormScreen, isForm: true },
  ActionRun: { component: ActionRunScreen },
};
