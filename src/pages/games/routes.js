export const GAME_ROUTES = [];
