export const TAPER_ROUTES = [];
