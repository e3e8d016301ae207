export const BASE_ROUTES = [];
