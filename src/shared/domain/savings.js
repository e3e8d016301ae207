import { sumBy } from '../utils/arrays';
import { DAYS_PER_YEAR, MS_PER_DAY } from '../utils/calendar';
import { listSlips } from './log/slips';
import { convertToProfileUnit } from './profile/units';

export function getUnitPrice({ packagePrice, packageSize }) {
  return packagePrice / packageSize;
}

/** Returns the price in effect at `timestamp`. The first price applies from the start. */
export function getPriceAt({ prices }, timestamp) {
  return prices.findLast(price => price.effectiveAt <= timestamp) ?? prices[0];
}

/** Returns the price of one `profile.unit` at `timestamp`. */
function getUnitPriceAt(profile, timestamp) {
  return getUnitPrice(getPriceAt(profile, timestamp));
}

export function calculateYearlyCost({ baselineDaily, price }) {
  return baselineDaily * getUnitPrice(price) * DAYS_PER_YEAR;
}

/** Returns what a year without use saves at the price in effect at `now`. */
export function calculateYearlySavings({ profile }, now) {
  return calculateYearlyCost({
    baselineDaily: profile.baselineDaily,
    price: getPriceAt(profile, now),
  });
}

/** Returns what the baseline use would have cost from `quitAt` to `now`, price period by period. */
function calculateBaselineCost({ baselineDaily, prices, quitAt }, now) {
  return sumBy(prices, (price, index) => {
    const periodStart = index === 0 ? quitAt : Math.max(quitAt, price.effectiveAt);
    const periodEnd = Math.min(now, prices[index + 1]?.effectiveAt ?? now);
    const dayCount = Math.max(0, periodEnd - periodStart) / MS_PER_DAY;
    return baselineDaily * getUnitPrice(price) * dayCount;
  });
}

function listSlipsSinceQuit({ profile, logEntries }) {
  return listSlips(logEntries).filter(slip => slip.at >= profile.quitAt);
}

/** Returns the unrounded money saved since `quitAt`, in `profile.currency`, never below 0. */
export function calculateSavings({ profile, logEntries }, now) {
  const slipCost = sumBy(
    listSlipsSinceQuit({ profile, logEntries }),
    slip => convertToProfileUnit(slip, profile) * getUnitPriceAt(profile, slip.at),
  );
  return Math.max(0, calculateBaselineCost(profile, now) - slipCost);
}

/** Returns one `{ amount, currency }` per currency of `attempts`, in order of first occurrence. */
export function sumSavingsByCurrency(attempts) {
  const currencies = [...new Set(attempts.map(attempt => attempt.currency))];
  return currencies.map(currency => ({
    amount: sumBy(attempts, attempt => (attempt.currency === currency ? attempt.savings : 0)),
    currency,
  }));
}

/** Returns the unrounded amount of `profile.unit` not used since `quitAt`, never below 0. */
export function calculateAmountAvoided({ profile, logEntries }, now) {
  const baselineAmount = (profile.baselineDaily * (now - profile.quitAt)) / MS_PER_DAY;
  const slipAmount = sumBy(listSlipsSinceQuit({ profile, logEntries }), slip =>
    convertToProfileUnit(slip, profile),
  );
  return Math.max(0, baselineAmount - slipAmount);
}
