import { addDays, MS_PER_DAY, toLocalDate, toTimestamp } from '../../src/shared/utils/calendar';
import { NOW } from './now.mjs';

export { NOW };

export function getTimestampDaysAgo(dayCount) {
  return Math.round(NOW - dayCount * MS_PER_DAY);
}

/** Returns the timestamp of the local `time` ('HH:mm') on the date `daysAgo` days before NOW. */
export function getPastTimestamp(daysAgo, time) {
  return toTimestamp(addDays(toLocalDate(NOW), -daysAgo), time);
}
