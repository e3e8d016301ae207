import { FULL_SCREEN_ROUTE_OPTIONS, MODAL_ROUTE_OPTIONS } from '../common/routeOptions';
import { TaperEditPage } from './edit/TaperEditPage';
import { TaperHistoryPage } from './history/TaperHistoryPage';
import { LandingPage } from './landing/LandingPage';
import { TaperExtensionPage } from './landing/TaperExtensionPage';
import { TaperPage } from './TaperPage';

export const TAPER_ROUTES = [
  { name: 'Taper', getComponent: () => TaperPage },
  { name: 'TaperHistory', getComponent: () => TaperHistoryPage },
  {
    name: 'TaperEdit',
    getComponent: () => TaperEditPage,
    initialParams: { kind: 'endDate' },
    options: MODAL_ROUTE_OPTIONS,
  },
  {
    name: 'Landing',
    getComponent: () => LandingPage,
    options: FULL_SCREEN_ROUTE_OPTIONS,
  },
  { name: 'TaperExtension', getComponent: () => TaperExtensionPage },
];
