export const TAPER_RECORD_TYPES = {};
