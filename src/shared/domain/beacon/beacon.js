import { MS_PER_DAY } from '../../utils/calendar';

export const BEACON_LOCK_DURATION_MS = 2 * MS_PER_DAY;

export function getBeaconUnlockTimestamp(profile) {
  return profile.createdAt + BEACON_LOCK_DURATION_MS;
}

export function isBeaconUnlocked(profile, now) {
  return now >= getBeaconUnlockTimestamp(profile);
}

/** Concatenates both lists. A signal that is in both is taken from `newerSignals`. */
export function mergeSignals(newerSignals, olderSignals) {
  const newerIds = new Set(newerSignals.map(signal => signal.id));
  return [...newerSignals, ...olderSignals.filter(signal => !newerIds.has(signal.id))];
}

/** Returns `signal` with the viewer's support counted exactly once. */
export function addViewerSupport(signal) {
  if (signal.hasViewerSupported) {
    return signal;
  }
  return { ...signal, hasViewerSupported: true, supportCount: signal.supportCount + 1 };
}
