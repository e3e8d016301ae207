export const GAME_RECORD_TYPES = {};
