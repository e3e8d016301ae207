import { BASE_ROUTES } from './pages/base/routes';
import { BEACON_ROUTES } from './pages/beacon/routes';
import { DAY_ZERO_ROUTES } from './pages/dayZero/routes';
import { DIAGNOSTICS_ROUTES } from './pages/diagnostics/routes';
import { GAME_ROUTES } from './pages/games/routes';
import { HELPLINE_ROUTES } from './pages/helplines/routes';
import { IF_THEN_PLAN_ROUTES } from './pages/ifThenPlans/routes';
import { LEGAL_ROUTES } from './pages/legal/routes';
import { LOG_ROUTES } from './pages/log/routes';
import { MISSION_ROUTES } from './pages/mission/routes';
import { ONBOARDING_ROUTES } from './pages/onboarding/routes';
import { PREMIUM_ROUTES } from './pages/premium/routes';
import { REASONS_ROUTES } from './pages/reasons/routes';
import { RECOVERY_ROUTES } from './pages/recovery/routes';
import { REMINDER_ROUTES } from './pages/reminders/routes';
import { SAVINGS_GOAL_ROUTES } from './pages/savingsGoal/routes';
import { SETTINGS_ROUTES } from './pages/settings/routes';
import { SLIP_REVIEW_ROUTES } from './pages/slipReview/routes';
import { SOS_ROUTES } from './pages/sos/routes';
import { TAPER_ROUTES } from './pages/taper/routes';
import { WIDGET_ROUTES } from './pages/widgets/routes';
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
    ...TAPER_ROUTES,
    ...DAY_ZERO_ROUTES,
    ...MISSION_ROUTES,
    ...BASE_ROUTES,
    ...SAVINGS_GOAL_ROUTES,
    ...IF_THEN_PLAN_ROUTES,
    ...DIAGNOSTICS_ROUTES,
    ...GAME_ROUTES,
    ...BEACON_ROUTES,
    ...WIDGET_ROUTES,
    ...REMINDER_ROUTES,
    ...PREMIUM_ROUTES,
    ...LEGAL_ROUTES,
    ...SETTINGS_ROUTES,
  ],
};
