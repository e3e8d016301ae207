import { FULL_SCREEN_ROUTE_OPTIONS, MODAL_ROUTE_OPTIONS } from '../common/routeOptions';
import { SosMissionPage } from './SosMissionPage';
import { SosPage } from './SosPage';
import { SosResultPage } from './SosResultPage';

export const SOS_ROUTES = [
  { name: 'Sos', getComponent: () => SosPage, options: MODAL_ROUTE_OPTIONS },
  {
    name: 'SosMission',
    getComponent: () => SosMissionPage,
    initialParams: { source: 'app' },
    // A user with closed eyes could start the back gesture by accident.
    options: { ...FULL_SCREEN_ROUTE_OPTIONS, animationDuration: 200 },
  },
  { name: 'SosResult', getComponent: () => SosResultPage, options: { animation: 'fade' } },
];
