import { FULL_SCREEN_ROUTE_OPTIONS } from '../common/routeOptions';
import { DayZeroPage } from './DayZeroPage';

export const DAY_ZERO_ROUTES = [
  { name: 'DayZero', getComponent: () => DayZeroPage, options: FULL_SCREEN_ROUTE_OPTIONS },
];
