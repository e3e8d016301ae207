import { createTaperPlan, getFirstPlanStart } from '../../src/shared/domain/taper';
import { addDays, getStartOfDate, toLocalDate } from '../../src/shared/utils/calendar';
import { buildProfile } from './profiles';
import { NOW } from './time';

/**
 * Returns the records of a taper that started `elapsedDays` before NOW. The default is 10 pouches
 * at 0.30 each, lowered by 1 every 2 days for 20 days. `doses` are the totals from the first day,
 * with null for an unlogged day. `usage` holds the options of `buildProfile`.
 */
export function buildTaperRecords({
  elapsedDays = 0,
  durationDays = 20,
  stepDays = 2,
  doses = [],
  usage = { nicotineType: 'pouch', baselineDaily: 10 },
} = {}) {
  const startDate = addDays(toLocalDate(NOW), -elapsedDays);
  const endDate = addDays(startDate, durationDays);
  const quitAt = getStartOfDate(endDate);
  const profile = buildProfile({
    ...usage,
    method: 'taper',
    quitAt,
    createdAt: getStartOfDate(startDate),
  });
  const start = getFirstPlanStart(profile, startDate);
  return {
    profile,
    taperPlans: [createTaperPlan({ id: crypto.randomUUID(), ...start, endDate, stepDays })],
    taperDays: doses
      .map((actual, index) => ({
        date: addDays(startDate, index),
        actual,
        recentDoseTimestamps: [],
      }))
      .filter(day => day.actual !== null),
    dayZeroPrompt: { quitAt, isDismissed: false },
  };
}

/** 2 devices of 600 puffs a week at 12.00 each, which starts a taper at 172 puffs. */
export const DEVICE_USAGE = { nicotineType: 'vape' };

/** 2 ml a day from bottles of 10 ml at 5.00. */
export const LIQUID_USAGE = {
  nicotineType: 'vape',
  unit: 'ml',
  baselineDaily: 2,
  puffsPerUnit: 300,
  prices: [{ effectiveAt: 0, packagePrice: 5, packageSize: 10 }],
};
