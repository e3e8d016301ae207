import {
  getUtcOffsetMinutes,
  MS_PER_MINUTE,
  toLocalDate,
  toLocalTime,
  toTimestamp,
} from '../../utils/calendar';

// A time selection is either `{ minutesAgo }` or a wall-clock `{ date, time }`.

/** True if `entry` was recorded at another UTC offset than the device time zone has at `entry.at`. */
export function isFromOtherTimeZone(entry) {
  return entry.utcOffsetMinutes !== getUtcOffsetMinutes(entry.at);
}

/** Returns the wall-clock `{ date, time }` of `at`, by default in the device time zone. */
export function toDateAndTime({ at, utcOffsetMinutes }) {
  return { date: toLocalDate(at, utcOffsetMinutes), time: toLocalTime(at, utcOffsetMinutes) };
}

/** Returns the timestamp of a new entry's time selection. */
export function resolveNewTimestamp({ minutesAgo, date, time }, now) {
  return minutesAgo === undefined ? toTimestamp(date, time) : now - minutesAgo * MS_PER_MINUTE;
}

/**
 * Returns the timestamp of `date` and `time` in the time zone where `entry` was recorded. Unchanged
 * values return `entry.at` itself, which keeps its seconds and its side of a repeated hour.
 */
export function resolveEditedTimestamp({ date, time }, entry) {
  const recorded = toDateAndTime(entry);
  if (date === recorded.date && time === recorded.time) {
    return entry.at;
  }
  return isFromOtherTimeZone(entry)
    ? Date.parse(`${date}T${time}:00Z`) - entry.utcOffsetMinutes * MS_PER_MINUTE
    : toTimestamp(date, time);
}
