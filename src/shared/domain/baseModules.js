import { BASE_MODULES } from '../content/baseModules';
import { listSlipTimestamps } from './log/slips';
import { calculateQuitProgress, getCleanDayTimestamp } from './progress';

/** Returns the clean-day count that the base shows: the highest `progressDays` of any attempt. */
export function getBaseDayCount({ profile, logEntries, quitAttempts }, now) {
  const { progressDays } = calculateQuitProgress({ profile, logEntries }, now);
  return Math.max(progressDays, ...quitAttempts.map(attempt => attempt.maxProgressDays));
}

/** True until the current attempt reaches the highest `progressDays` of the earlier ones. */
export function isBaseFromEarlierAttempt(records, now) {
  return getBaseDayCount(records, now) > calculateQuitProgress(records, now).progressDays;
}

export function getModuleLevel({ unlockDays }, dayCount) {
  return unlockDays.filter(unlockDay => unlockDay <= dayCount).length;
}

/** Returns BASE_MODULES, each with its `level` (0 to 5) at `dayCount`. */
export function listBaseModules(dayCount) {
  return BASE_MODULES.map(baseModule => ({
    ...baseModule,
    level: getModuleLevel(baseModule, dayCount),
  }));
}

/**
 * Returns how the base first reached `unlockDay` clean days, or null if it has not:
 * - `isFromEarlierAttempt`;
 * - `reachedAt`, which is null if slips that were backdated later leave the attempt short of it.
 */
export function findLevelUnlock(records, now, unlockDay) {
  const currentAttempt = {
    quitAt: records.profile.quitAt,
    endedAt: now,
    maxProgressDays: calculateQuitProgress(records, now).progressDays,
  };
  const attempt = [...records.quitAttempts, currentAttempt].find(
    ({ maxProgressDays }) => maxProgressDays >= unlockDay,
  );
  if (attempt === undefined) {
    return null;
  }

  const slipTimestamps = listSlipTimestamps(records.logEntries);
  const reachedAt = getCleanDayTimestamp({ quitAt: attempt.quitAt, slipTimestamps }, unlockDay);
  return {
    isFromEarlierAttempt: attempt !== currentAttempt,
    reachedAt: reachedAt <= attempt.endedAt ? reachedAt : null,
  };
}
