// Two taps are a double tap within this time and this distance in points.
export const DOUBLE_TAP_TIMEOUT_MS = 350;
export const DOUBLE_TAP_RADIUS = 24;
