import { BASE_MODULES } from '../content/baseModules';
import { calculateQuitProgress } from './progress';

/** Returns the clean-day count that the base shows: the highest `progressDays` of any attempt. */
export function getBaseDayCount({ profile, logEntries, quitAttempts }, now) {
  const { progressDays } = calculateQuitProgress({ profile, logEntries }, now);
  return Math.max(progressDays, ...quitAttempts.map(attempt => attempt.maxProgressDays));
}

/** Returns BASE_MODULES, each with its `level` (0 to 5) at `dayCount`. */
export function listBaseModules(dayCount) {
  return BASE_MODULES.map(baseModule => ({
    ...baseModule,
    level: baseModule.unlockDays.filter(unlockDay => unlockDay <= dayCount).length,
  }));
}
