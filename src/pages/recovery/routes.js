export const RECOVERY_ROUTES = [];
