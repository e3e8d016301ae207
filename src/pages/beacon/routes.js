export const BEACON_ROUTES = [];
