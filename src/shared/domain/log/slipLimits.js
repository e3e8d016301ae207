const PUFF_LIMITS = { minimum: 1, maximum: 5000, isInteger: true };
const ITEM_LIMITS = { minimum: 0.1, maximum: 200, isInteger: false };

/** Returns the range of one slip's amount in `unit`. */
export function getSlipAmountLimits(unit) {
  return unit === 'puff' ? PUFF_LIMITS : ITEM_LIMITS;
}

/**
 * Use before `quitAt` is not a slip. An edited `entry` that already precedes `quitAt` belongs to an
 * earlier attempt and is exempt.
 */
export function isSlipTimeAllowed({ at, quitAt, entry }) {
  return at >= quitAt || (entry !== undefined && entry.at < quitAt);
}
