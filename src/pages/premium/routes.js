import { MODAL_ROUTE_OPTIONS } from '../common/routeOptions';
import { PaywallPage } from './PaywallPage';

export const PREMIUM_ROUTES = [
  { name: 'Paywall', getComponent: () => PaywallPage, options: MODAL_ROUTE_OPTIONS },
];
