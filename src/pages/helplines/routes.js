export const HELPLINE_ROUTES = [];
