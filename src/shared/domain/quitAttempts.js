import { findLowerBound, sumBy } from './arrays';
import { addDays, getStartOfDate, toEpochDay, toLocalDate } from './calendar';
import { calculateBestStreak, calculateQuitProgress } from './progress';
import { calculateSavings } from './savings';
import { getSlips, getSlipTimestamps } from './slips';

const RECENT_DATE_COUNT = 4;
const MIN_DAILY_SLIP_DATE_COUNT = 3;

function calculateAttemptResults({ profile, logEntries }, now) {
  const { quitAt, currency } = profile;
  const slipTimestamps = getSlipTimestamps(logEntries);
  return {
    bestStreakDays: calculateBestStreak({ quitAt, now, slipTimestamps }),
    savings: calculateSavings({ profile, logEntries }, now),
    currency,
  };
}

/** Returns the record that closes the current attempt at `endedAt`, which is at most `now`. */
export function createQuitAttempt({ profile, logEntries }, { id, endedAt }, now) {
  const attemptEntries = logEntries.slice(0, findLowerBound(logEntries, 'at', endedAt));
  return {
    id,
    quitAt: profile.quitAt,
    endedAt,
    // Measured at `now`, so a backdated `endedAt` cannot lower the base or the best streak.
    maxProgressDays: calculateQuitProgress({ profile, logEntries }, now).progressDays,
    bestStreakDays: calculateAttemptResults({ profile, logEntries }, now).bestStreakDays,
    savings: calculateSavings({ profile, logEntries: attemptEntries }, endedAt),
    currency: profile.currency,
  };
}

/**
 * Returns `{ bestStreakDays, savings }` over the current and all earlier attempts. `savings` has one
 * `{ amount, currency }` per currency, `profile.currency` first.
 */
export function calculateLifetimeTotals(records, now) {
  const attempts = [calculateAttemptResults(records, now), ...records.quitAttempts];
  const currencies = [...new Set(attempts.map(attempt => attempt.currency))];
  return {
    bestStreakDays: Math.max(...attempts.map(attempt => attempt.bestStreakDays)),
    savings: currencies.map(currency => ({
      amount: sumBy(attempts, attempt => (attempt.currency === currency ? attempt.savings : 0)),
      currency,
    })),
  };
}

/** True if the current attempt has a slip on at least three of the last four local dates. */
export function hasDailySlips({ profile, logEntries }, now) {
  const firstDate = addDays(toLocalDate(now), 1 - RECENT_DATE_COUNT);
  const startAt = Math.max(profile.quitAt, getStartOfDate(firstDate));
  const slips = getSlips(logEntries);
  const epochDays = slips
    .slice(findLowerBound(slips, 'at', startAt))
    .map(slip => toEpochDay(slip.at, slip.utcOffsetMinutes));
  return new Set(epochDays).size >= MIN_DAILY_SLIP_DATE_COUNT;
}
