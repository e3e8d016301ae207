export const DIAGNOSTIC_RECORD_TYPES = {};
