import { RecoveryPage } from './RecoveryPage';

export const RECOVERY_ROUTES = [{ name: 'Recovery', getComponent: () => RecoveryPage }];
