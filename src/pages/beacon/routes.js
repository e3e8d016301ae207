import { MODAL_ROUTE_OPTIONS } from '../common/routeOptions';
import { BeaconPage } from './BeaconPage';
import { BeaconRulesPage } from './BeaconRulesPage';
import { SignalComposerPage } from './SignalComposerPage';

export const BEACON_ROUTES = [
  { name: 'Beacon', getComponent: () => BeaconPage },
  { name: 'BeaconRules', getComponent: () => BeaconRulesPage },
  { name: 'SignalComposer', getComponent: () => SignalComposerPage, options: MODAL_ROUTE_OPTIONS },
];
