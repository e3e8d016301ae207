import { HelplinesPage } from './HelplinesPage';

export const HELPLINE_ROUTES = [{ name: 'Helplines', getComponent: () => HelplinesPage }];
