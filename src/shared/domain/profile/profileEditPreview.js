import { sumBy } from '../../utils/arrays';
import { getBaseDayCount, listBaseModules } from '../baseModules';
import { listSlipTimestamps } from '../log/slips';
import { calculateQuitProgress } from '../progress';
import { reconcileState } from '../reconcileState';
import { calculateSavings, calculateYearlySavings } from '../savings';
import { getActiveTaperPlan } from '../taper';
import { getProfileCreationChanges, getProfileEditChanges } from './profileEdits';
import { calculateAttemptTaperSavings, calculateLifetimeTotals } from './quitAttempts';

function summarizeRecords(records, now) {
  const { quitAt, currency } = records.profile;
  const lifetimeTotals = calculateLifetimeTotals(records, now);
  return {
    ...calculateQuitProgress(records, now),
    quitAt,
    currency,
    isTapering: getActiveTaperPlan(records) !== null,
    lifetimeTotals,
    bestStreakDays: lifetimeTotals.bestStreakDays,
    slipCount: listSlipTimestamps(records.logEntries).filter(at => at >= quitAt).length,
    baseLevelCount: sumBy(listBaseModules(getBaseDayCount(records, now)), ({ level }) => level),
    savings: calculateSavings(records, now),
    taperSavings: calculateAttemptTaperSavings(records, now),
    badgeCount: reconcileState(records, now).badgeUnlocks.length,
    yearlySavings: calculateYearlySavings(records, now),
  };
}

/** Takes the arguments of `getProfileCreationChanges`. Returns the counters of the new profile. */
export function previewProfileCreation(records, fields, context) {
  const changes = getProfileCreationChanges(records, fields, context);
  return summarizeRecords({ ...records, ...changes }, context.now);
}

/**
 * Takes the arguments of `getProfileEditChanges`. Returns the counters `before` and `after` the
 * edit, and its irreversible effects: `isTaperEnding` and `newBadgeCount`.
 */
export function previewProfileEdit(records, edit, context) {
  const editedRecords = { ...records, ...getProfileEditChanges(records, edit, context) };
  const before = summarizeRecords(records, context.now);
  const after = summarizeRecords(editedRecords, context.now);
  return {
    before,
    after,
    isTaperEnding: before.isTapering && !after.isTapering,
    newBadgeCount: after.badgeCount - before.badgeCount,
  };
}
