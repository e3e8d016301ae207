import { FULL_SCREEN_ROUTE_OPTIONS } from '../common/routeOptions';
import { DiagnosticRunPage } from './DiagnosticRunPage';
import { DiagnosticsPage } from './DiagnosticsPage';

export const DIAGNOSTICS_ROUTES = [
  { name: 'Diagnostics', getComponent: () => DiagnosticsPage },
  {
    name: 'DiagnosticRun',
    getComponent: () => DiagnosticRunPage,
    // A fast tap that slides could start the back gesture.
    options: FULL_SCREEN_ROUTE_OPTIONS,
  },
];
