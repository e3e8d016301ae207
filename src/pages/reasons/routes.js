export const REASONS_ROUTES = [];
