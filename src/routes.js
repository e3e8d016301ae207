import { HELPLINE_ROUTES } from './pages/helplines/routes';
import { LOG_ROUTES } from './pages/log/routes';
import { ONBOARDING_ROUTES } from './pages/onboarding/routes';
import { REASONS_ROUTES } from './pages/reasons/routes';
import { RECOVERY_ROUTES } from './pages/recovery/routes';
import { SETTINGS_ROUTES } from './pages/settings/routes';
import { SLIP_REVIEW_ROUTES } from './pages/slipReview/routes';
import { SOS_ROUTES } from './pages/sos/routes';
import { TabNavigator } from './TabNavigator';

// A route holds the props of a Stack.Screen. With Metro's inline requires,
// `getComponent: () => Page` loads the page's module only when the page is first opened.

const HELP_ROUTES = [...SOS_ROUTES, ...HELPLINE_ROUTES];

/** The first route of a mode is its initial page. */
export const ROUTES_BY_MODE = {
  recovery: [...RECOVERY_ROUTES, ...HELP_ROUTES],
  onboarding: [...ONBOARDING_ROUTES, ...HELP_ROUTES],
  main: [
    { name: 'Tabs', getComponent: () => TabNavigator },
    ...HELP_ROUTES,
    ...LOG_ROUTES,
    ...SLIP_REVIEW_ROUTES,
    ...REASONS_ROUTES,
    ...SETTINGS_ROUTES,
  ],
};
