export const BEACON_RECORD_TYPES = {};
