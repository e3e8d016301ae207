import { sumBy } from '../utils/arrays';
import { addDays, toLocalDate } from '../utils/calendar';
import { roundUpToMultiple } from '../utils/numbers';
import { convertToProfileUnit, DEFAULT_POUCHES_PER_CAN } from './profile/units';
import { getUnitPrice } from './savings';
import { getActiveTaperPlan, getDayIndex, getTaperUnit } from './taper';
import { getTaperDay } from './taperDays';

/**
 * Returns the unrounded money saved on the logged dates before `today`, never below 0. Returns 0
 * after a change of `profile.unit`, because the baseline and prices of the taper are then unknown.
 */
export function calculateTaperSavings({ profile, taperPlans, taperDays }, today) {
  const { unit } = taperPlans.at(-1);
  if (unit !== getTaperUnit(profile)) {
    return 0;
  }
  const prices = profile.prices.map(price => ({ ...price, date: toLocalDate(price.effectiveAt) }));
  const savings = sumBy(
    taperDays.filter(day => day.date < today),
    day => {
      const price = prices.findLast(({ date }) => date <= day.date) ?? prices[0];
      const amount = convertToProfileUnit({ amount: day.actual, unit }, profile);
      return (profile.baselineDaily - amount) * getUnitPrice(price);
    },
  );
  return Math.max(0, savings);
}

/** Returns the size of one can, device or bottle in the unit of the taper. */
function getPackageSize({ unit, puffsPerUnit, prices }) {
  if (unit === 'device') {
    return puffsPerUnit;
  }
  const { packageSize } = prices.at(-1);
  const isPricedPerPouch = unit === 'pouch' && packageSize === 1;
  return isPricedPerPouch ? DEFAULT_POUCHES_PER_CAN : packageSize;
}

/**
 * Returns the `{ packageCount, packageSize }` that cover the rest of the active plan. `packageCount`
 * is 0 on its last day, when most of a new package would be left over on Day 0.
 */
export function calculateRequiredSupply(records, today) {
  const plan = getActiveTaperPlan(records);
  const { planned, actual } = getTaperDay(records, today);
  const laterLimits = plan.limits.slice(getDayIndex(plan, today) + 1);
  const amount = Math.max(0, planned - (actual ?? 0)) + sumBy(laterLimits, limit => limit);
  const packageSize = getPackageSize(records.profile);
  const isLastDay = addDays(today, 1) === plan.endDate;
  return { packageCount: isLastDay ? 0 : roundUpToMultiple(amount / packageSize, 1), packageSize };
}
