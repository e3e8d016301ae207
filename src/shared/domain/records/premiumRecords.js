export const PREMIUM_RECORD_TYPES = {};
