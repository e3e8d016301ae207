export const MISSION_RECORD_TYPES = {};
