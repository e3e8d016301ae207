export const SOS_ROUTES = [];
