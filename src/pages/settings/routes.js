import { SettingsPage } from './SettingsPage';

export const SETTINGS_ROUTES = [{ name: 'Settings', getComponent: () => SettingsPage }];
