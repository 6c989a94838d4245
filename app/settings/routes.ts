import { CustomFieldsScreen } from './CustomFieldsScreen';
import { SettingsScreen } from './SettingsScreen';
import type { ScreenRegistry } from '../navigation/types';

export type SettingsRoutes = {
  Settings: undefined;
  CustomFields: undefined;
};

export const SETTINGS_SCREENS: ScreenRegistry<SettingsRoutes> = {
  Settings: { component: SettingsScreen },
  CustomFields: { component: CustomFieldsScreen },
};
