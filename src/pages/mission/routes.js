export const MISSION_ROUTES = [];
