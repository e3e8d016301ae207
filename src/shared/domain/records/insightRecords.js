export const INSIGHT_RECORD_TYPES = {};
