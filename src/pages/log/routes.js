import { MODAL_ROUTE_OPTIONS } from '../common/routeOptions';
import { LogEntryPage } from './LogEntryPage';

export const LOG_ROUTES = [
  { name: 'LogEntry', getComponent: () => LogEntryPage, options: MODAL_ROUTE_OPTIONS },
];
