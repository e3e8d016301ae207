export const IF_THEN_PLAN_ROUTES = [];
