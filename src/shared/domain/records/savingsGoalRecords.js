export const SAVINGS_GOAL_RECORD_TYPES = {};
