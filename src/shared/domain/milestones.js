import { weakMapMemoize } from 'reselect';

import { MILESTONES_BY_NICOTINE_TYPE } from '../content/milestones';
import { MS_PER_DAY, MS_PER_HOUR } from '../utils/calendar';
import { clampNumber } from '../utils/numbers';
import { listSlipTimestamps } from './log/slips';
import { calculateQuitProgress, getCleanDayTimestamp } from './progress';

const MAX_INTERVAL_MILESTONE_MS = 72 * MS_PER_HOUR;
const RECENT_MILESTONE_MS = MS_PER_DAY;

/** True if `milestone` needs one interval without use, and false if it counts clean days. */
export function isIntervalMilestone(milestone) {
  return milestone.durationMs <= MAX_INTERVAL_MILESTONE_MS;
}

/** Returns the end of the first interval of `durationMs` without a slip, which may be in the future. */
function getIntervalEnd({ quitAt, slipTimestamps }, durationMs) {
  const starts = [quitAt, ...slipTimestamps.filter(timestamp => timestamp >= quitAt)];
  const start = starts.find((at, index) => (starts[index + 1] ?? Infinity) - at >= durationMs);
  return start + durationMs;
}

/** Returns when `milestone` is reached if there is no slip beyond those in `logEntries`. */
const getMilestoneTimestamp = weakMapMemoize((logEntries, quitAt, milestone) => {
  const attempt = { quitAt, slipTimestamps: listSlipTimestamps(logEntries) };
  return isIntervalMilestone(milestone)
    ? getIntervalEnd(attempt, milestone.durationMs)
    : getCleanDayTimestamp(attempt, milestone.durationMs / MS_PER_DAY);
});

/** Returns the progress from 0 to 1 toward a `milestone` that is expected in `remainingMs`. */
export function getMilestoneFraction(milestone, { remainingMs, progressDays }) {
  // A slip increases `remainingMs`, but the days in `progressDays` stay counted.
  const retainedMs = isIntervalMilestone(milestone) ? 0 : progressDays * MS_PER_DAY;
  const completedMs = Math.max(retainedMs, milestone.durationMs - remainingMs);
  return clampNumber(completedMs / milestone.durationMs, 0, 1);
}

function listCurrentUnlocks({ profile, milestoneUnlocks }) {
  return milestoneUnlocks.filter(unlock => unlock.quitAt === profile.quitAt);
}

/**
 * Returns the milestones of the user's nicotine type at `now`, which may be in the future, each with:
 * - `isReached`;
 * - `at`, when it was reached, or when it is expected if there is no further slip;
 * - `fraction`, the progress toward it from 0 to 1.
 */
export function listMilestones(records, now) {
  const { profile, logEntries } = records;
  const unlocks = listCurrentUnlocks(records);
  const { progressDays } = calculateQuitProgress(records, now);

  return MILESTONES_BY_NICOTINE_TYPE[profile.nicotineType].map(milestone => {
    const at =
      unlocks.find(unlock => unlock.milestoneId === milestone.id)?.reachedAt ??
      getMilestoneTimestamp(logEntries, profile.quitAt, milestone);
    const fraction = getMilestoneFraction(milestone, { remainingMs: at - now, progressDays });
    const isReached = fraction === 1;
    return { ...milestone, isReached, at: isReached ? Math.min(at, now) : at, fraction };
  });
}

/** Returns the item of `listMilestones` that is expected soonest, or null if all are reached. */
export function getNextMilestone(records, now) {
  const pendingMilestones = listMilestones(records, now).filter(({ isReached }) => !isReached);
  return pendingMilestones.sort((first, second) => first.at - second.at)[0] ?? null;
}

/**
 * Returns the latest item of `listMilestones` reached within RECENT_MILESTONE_MS, or null. One that
 * precedes a slip is excluded, because its headline may no longer be true.
 */
export function getRecentMilestone(records, now) {
  const lastSlipAt = listSlipTimestamps(records.logEntries).at(-1) ?? 0;
  const startAt = Math.max(lastSlipAt, now - RECENT_MILESTONE_MS);
  const recentMilestones = listMilestones(records, now).filter(
    ({ isReached, at }) => isReached && at > startAt,
  );
  return recentMilestones.sort((first, second) => first.at - second.at).at(-1) ?? null;
}

/** Stores each reached milestone, so that no later slip revokes it, and drops obsolete unlocks. */
export function reconcileMilestones(records, now) {
  const { profile, milestoneUnlocks } = records;
  const currentUnlocks = listCurrentUnlocks(records);
  const unlockedIds = currentUnlocks.map(unlock => unlock.milestoneId);
  const newUnlocks = listMilestones(records, now)
    .filter(({ id, isReached }) => isReached && !unlockedIds.includes(id))
    .map(({ id, at }) => ({ milestoneId: id, quitAt: profile.quitAt, reachedAt: at }));

  if (newUnlocks.length === 0 && currentUnlocks.length === milestoneUnlocks.length) {
    return records;
  }
  return { ...records, milestoneUnlocks: [...currentUnlocks, ...newUnlocks] };
}
