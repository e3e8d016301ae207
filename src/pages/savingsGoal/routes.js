export const SAVINGS_GOAL_ROUTES = [];
