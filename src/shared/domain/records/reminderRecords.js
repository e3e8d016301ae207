export const REMINDER_RECORD_TYPES = {};
