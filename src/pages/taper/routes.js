import { MODAL_ROUTE_OPTIONS } from '../common/routeOptions';
import { TaperEditPage } from './edit/TaperEditPage';
import { TaperHistoryPage } from './history/TaperHistoryPage';
import { TaperExtensionPage } from './TaperExtensionPage';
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
  { name: 'TaperExtension', getComponent: () => TaperExtensionPage },
];
