import { sumBy } from './arrays';
import { getBaseDayCount, listBaseModules } from './baseModules';
import { toLocalDate } from './calendar';
import { getProfileEditChanges } from './profileEdits';
import { calculateQuitProgress } from './progress';
import { calculateLifetimeTotals } from './quitAttempts';
import { calculateSavings, calculateYearlySavings } from './savings';
import { getSlipTimestamps } from './slips';
import { getActivePlan, listCurrentPlans } from './taper';
import { calculateTaperSavings } from './taperCosts';
import { listLoggedDays } from './taperDays';

function calculateActiveTaperSavings(records, now) {
  const taperPlans = listCurrentPlans(records);
  const taperDays = listLoggedDays({ taperPlans, taperDays: records.taperDays });
  return calculateTaperSavings(
    { profile: records.profile, taperPlans, taperDays },
    toLocalDate(now),
  );
}

function summarizeRecords(records, now) {
  const { quitAt, currency } = records.profile;
  const isTapering = getActivePlan(records) !== null;
  return {
    ...calculateQuitProgress(records, now),
    quitAt,
    currency,
    isTapering,
    bestStreakDays: calculateLifetimeTotals(records, now).bestStreakDays,
    slipCount: getSlipTimestamps(records.logEntries).filter(at => at >= quitAt).length,
    baseLevelCount: sumBy(listBaseModules(getBaseDayCount(records, now)), ({ level }) => level),
    savings: calculateSavings(records, now),
    taperSavings: isTapering ? calculateActiveTaperSavings(records, now) : 0,
    yearlySavings: calculateYearlySavings(records, now),
  };
}

/** Takes the arguments of `getProfileEditChanges` and returns the counters `{ before, after }`. */
export function previewProfileEdit(records, edit, context) {
  const editedRecords = { ...records, ...getProfileEditChanges(records, edit, context) };
  return {
    before: summarizeRecords(records, context.now),
    after: summarizeRecords(editedRecords, context.now),
  };
}
