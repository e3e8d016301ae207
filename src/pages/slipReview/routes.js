export const SLIP_REVIEW_ROUTES = [];
