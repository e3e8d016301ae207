import { getTimestampDaysAgo } from './time';

/** Defaults to an attempt that began 100 days ago and reached 45 clean days. */
export function buildQuitAttempt(overrides) {
  return {
    id: crypto.randomUUID(),
    quitAt: getTimestampDaysAgo(100),
    endedAt: getTimestampDaysAgo(54.5),
    maxProgressDays: 45,
    bestStreakDays: 45,
    savings: 225,
    currency: 'USD',
    ...overrides,
  };
}
