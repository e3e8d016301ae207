import { SetupPage } from './SetupPage';
import { WelcomePage } from './WelcomePage';

export const ONBOARDING_ROUTES = [
  { name: 'Welcome', getComponent: () => WelcomePage },
  { name: 'Setup', getComponent: () => SetupPage },
];
