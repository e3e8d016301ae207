export const BADGE_RECORD_TYPES = {};
