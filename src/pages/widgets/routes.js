import { WidgetsPage } from './WidgetsPage';

export const WIDGET_ROUTES = [{ name: 'Widgets', getComponent: () => WidgetsPage }];
