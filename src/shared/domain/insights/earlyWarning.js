import { convertEpochHourToDay, DAYS_PER_WEEK } from '../../utils/calendar';
import { countTriggers } from '../log/triggers';
import { listCravingEvents, sliceRecordsByDay } from './cravingEvents';
import { countTrackedDays } from './cravingTrends';

export const MIN_STRONG_INTENSITY = 7;
export const RISE_WINDOW_DAYS = 3;

const MIN_STRONG_COUNT = 3;
const MIN_DOMINANT_COUNT = 4;
const MIN_DOMINANT_SHARE = 0.4;
const MIN_RATIO = 2;

/** Lists the strong events of the RISE_WINDOW_DAYS that end on `lastDay`. */
function listStrongEvents(events, lastDay) {
  return events
    .filter(({ epochDay }) => epochDay > lastDay - RISE_WINDOW_DAYS && epochDay <= lastDay)
    .filter(({ intensity }) => intensity !== null && intensity >= MIN_STRONG_INTENSITY);
}

function findStrongCravingRise(events, lastDay) {
  const strongEvents = listStrongEvents(events, lastDay);
  const count = strongEvents.length;
  const previousCount = listStrongEvents(events, lastDay - RISE_WINDOW_DAYS).length;
  return count < Math.max(MIN_STRONG_COUNT, MIN_RATIO * previousCount)
    ? null
    : { type: 'strongCravingRise', count, triggerCounts: countTriggers(strongEvents) };
}

function findDominantTrigger(events) {
  const triggerCounts = countTriggers(events);
  const [count = 0, secondCount = 0] = triggerCounts.map(trigger => trigger.count);
  const minimumCount = Math.max(
    MIN_DOMINANT_COUNT,
    MIN_DOMINANT_SHARE * events.length,
    MIN_RATIO * secondCount,
  );
  return count < minimumCount
    ? null
    : { type: 'dominantTrigger', count, totalCount: events.length, triggerCounts };
}

/**
 * Returns a fact about the week that ends today, or null. Each type has `triggerCounts`:
 * - 'strongCravingRise' has the `count` of strong events in the last RISE_WINDOW_DAYS;
 * - 'dominantTrigger' has the `count` of the first of `triggerCounts` among `totalCount` events.
 */
export function findEarlyWarning(records, currentEpochHour) {
  const lastDay = convertEpochHourToDay(currentEpochHour);
  const weekRecords = {
    profile: records.profile,
    ...sliceRecordsByDay(records, lastDay - DAYS_PER_WEEK + 1, lastDay),
  };
  const events = listCravingEvents(weekRecords);
  // `weekRecords`, so that one entry backdated by months does not make the whole week tracked.
  const areBothWindowsTracked =
    countTrackedDays(weekRecords, currentEpochHour) >= 2 * RISE_WINDOW_DAYS;
  const rise = areBothWindowsTracked ? findStrongCravingRise(events, lastDay) : null;
  return rise ?? findDominantTrigger(events);
}
