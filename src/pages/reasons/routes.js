import { ReasonsPage } from './ReasonsPage';

export const REASONS_ROUTES = [{ name: 'Reasons', getComponent: () => ReasonsPage }];
