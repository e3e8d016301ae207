import { findLowerBound } from '../../utils/arrays';
import {
  addDays,
  countDaysBetween,
  getStartOfDate,
  toEpochDay,
  toLocalDate,
} from '../../utils/calendar';
import { listSlips, listSlipTimestamps } from '../log/slips';
import { calculateBestStreak, calculateQuitProgress } from '../progress';
import { calculateSavings, sumSavingsByCurrency } from '../savings';
import { listCurrentPlans } from '../taper';
import { calculateTaperSavings } from '../taperCosts';
import { listLoggedDays } from '../taperDays';

const RECENT_DATE_COUNT = 4;
const MIN_DAILY_SLIP_DATE_COUNT = 3;
const MAX_SLIP_GAP_DAYS = 3;

/** Returns the earliest `quitAt` at which the current attempt overlaps none of `quitAttempts`. */
export function getMinimumQuitAt(quitAttempts) {
  return quitAttempts.at(-1)?.endedAt ?? 0;
}

/** Returns what the current attempt's taper saved on the completed dates before `quitAt`. */
export function calculateAttemptTaperSavings(records, now) {
  const { profile, quitAttempts } = records;
  const taperPlans = listCurrentPlans(records);
  if (taperPlans.length === 0) {
    return 0;
  }
  const firstDate = toLocalDate(getMinimumQuitAt(quitAttempts));
  const taperDays = listLoggedDays({ taperPlans, taperDays: records.taperDays }).filter(
    day => day.date >= firstDate,
  );
  const endDate = toLocalDate(Math.min(now, profile.quitAt));
  return calculateTaperSavings({ profile, taperPlans, taperDays }, endDate);
}

function calculateAttemptResults(records, now) {
  const { quitAt, currency } = records.profile;
  const slipTimestamps = listSlipTimestamps(records.logEntries);
  return {
    bestStreakDays: calculateBestStreak({ quitAt, now, slipTimestamps }),
    savings: calculateSavings(records, now) + calculateAttemptTaperSavings(records, now),
    currency,
  };
}

/**
 * Returns the first date of the current attempt's latest run of slips, in which consecutive slips
 * are at most MAX_SLIP_GAP_DAYS dates apart. Without a slip, it returns the date of `now`.
 */
export function getDefaultRelapseDate({ profile, logEntries }, now) {
  const slipDates = listSlipTimestamps(logEntries)
    .filter(at => at >= profile.quitAt && at <= now)
    .map(at => toLocalDate(at));
  const runStartDate = slipDates.findLast(
    (date, index) =>
      index === 0 || countDaysBetween(slipDates[index - 1], date) > MAX_SLIP_GAP_DAYS,
  );
  return runStartDate ?? toLocalDate(now);
}

/** Returns the time of the first slip on `relapseDate`, or else the end of that date, up to `now`. */
export function getRelapseTimestamp({ profile, logEntries }, relapseDate, now) {
  const startAt = Math.max(profile.quitAt, getStartOfDate(relapseDate));
  const endAt = getStartOfDate(addDays(relapseDate, 1)) - 1;
  const nextSlipAt = listSlipTimestamps(logEntries).find(at => at >= startAt) ?? Infinity;
  return Math.min(nextSlipAt, endAt, now);
}

function calculateFinalResults(records, endedAt) {
  const slips = listSlips(records.logEntries);
  const logEntries = slips.slice(0, findLowerBound(slips, 'at', endedAt));
  return calculateAttemptResults({ ...records, logEntries }, endedAt);
}

/** Returns the record that closes the current attempt at `endedAt`, which is at most `now`. */
export function createQuitAttempt(records, { id, endedAt }, now) {
  return {
    id,
    // A clock that was set back can put `endedAt` before `quitAt`.
    quitAt: Math.min(records.profile.quitAt, endedAt),
    endedAt,
    // Measured at `now`, so a backdated `endedAt` cannot lower the base.
    maxProgressDays: calculateQuitProgress(records, now).progressDays,
    ...calculateFinalResults(records, endedAt),
  };
}

function sumAttemptResults(attempts) {
  return {
    bestStreakDays: Math.max(...attempts.map(attempt => attempt.bestStreakDays)),
    savings: sumSavingsByCurrency(attempts),
  };
}

/**
 * Returns `{ bestStreakDays, savings }` over the current and all earlier attempts. `savings` has one
 * `{ amount, currency }` per currency, `profile.currency` first.
 */
export function calculateLifetimeTotals(records, now) {
  return sumAttemptResults([calculateAttemptResults(records, now), ...records.quitAttempts]);
}

/** Returns `calculateLifetimeTotals` as if the current attempt had ended on `relapseDate`. */
export function calculateRetainedTotals(records, relapseDate, now) {
  const endedAt = getRelapseTimestamp(records, relapseDate, now);
  return sumAttemptResults([calculateFinalResults(records, endedAt), ...records.quitAttempts]);
}

/** True if the current attempt has a slip on at least three of the last four local dates. */
export function hasDailySlips({ profile, logEntries }, now) {
  const firstDate = addDays(toLocalDate(now), 1 - RECENT_DATE_COUNT);
  const startAt = Math.max(profile.quitAt, getStartOfDate(firstDate));
  const slips = listSlips(logEntries);
  const epochDays = slips
    .slice(findLowerBound(slips, 'at', startAt))
    .map(slip => toEpochDay(slip.at, slip.utcOffsetMinutes));
  return new Set(epochDays).size >= MIN_DAILY_SLIP_DATE_COUNT;
}
