export const DIAGNOSTICS_ROUTES = [];
