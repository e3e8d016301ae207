import moment from 'moment';

// A "timestamp" is epoch milliseconds, a "date" is a local 'YYYY-MM-DD' string, and an "epoch day"
// is the integer form of a date (days since 1970-01-01) for per-record loops.

export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60 * MS_PER_SECOND;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;
export const HOURS_PER_DAY = 24;
export const DAYS_PER_WEEK = 7;
export const DAYS_PER_YEAR = 365;
export const MONTHS_PER_YEAR = 12;

const SATURDAY_INDEX = 5;

/** Returns the device time zone's offset at `timestamp`, positive east of UTC. */
export function getUtcOffsetMinutes(timestamp) {
  // Subtraction yields 0 in UTC, where negation would yield -0.
  return 0 - new Date(timestamp).getTimezoneOffset();
}

/** Shifts `timestamp` so that its UTC fields equal the wall clock at `utcOffsetMinutes`. */
export function toWallClockMs(timestamp, utcOffsetMinutes = getUtcOffsetMinutes(timestamp)) {
  return timestamp + utcOffsetMinutes * MS_PER_MINUTE;
}

export function toEpochDay(timestamp, utcOffsetMinutes) {
  return Math.floor(toWallClockMs(timestamp, utcOffsetMinutes) / MS_PER_DAY);
}

/** Returns the wall-clock hours since the start of 1970-01-01. */
export function toEpochHour(timestamp, utcOffsetMinutes) {
  return Math.floor(toWallClockMs(timestamp, utcOffsetMinutes) / MS_PER_HOUR);
}

export function convertEpochHourToDay(epochHour) {
  return Math.floor(epochHour / HOURS_PER_DAY);
}

/** Returns 0 for Monday to 6 for Sunday. Epoch day 0 is a Thursday. */
export function getWeekdayIndex(epochDay) {
  return (epochDay + 3) % DAYS_PER_WEEK;
}

export function isWeekend(epochDay) {
  return getWeekdayIndex(epochDay) >= SATURDAY_INDEX;
}

export function convertEpochDayToDate(epochDay) {
  return new Date(epochDay * MS_PER_DAY).toISOString().slice(0, 10);
}

export function convertDateToEpochDay(date) {
  return Date.parse(date) / MS_PER_DAY;
}

export function toLocalDate(timestamp, utcOffsetMinutes) {
  return convertEpochDayToDate(toEpochDay(timestamp, utcOffsetMinutes));
}

export function addDays(date, dayCount) {
  return convertEpochDayToDate(convertDateToEpochDay(date) + dayCount);
}

/** Returns a negative count when `endDate` is before `startDate`. */
export function countDaysBetween(startDate, endDate) {
  return convertDateToEpochDay(endDate) - convertDateToEpochDay(startDate);
}

/** Returns the first timestamp of `date` in the device time zone. */
export function getStartOfDate(date) {
  return moment(date, 'YYYY-MM-DD').valueOf();
}

/** Returns the wall-clock time of `timestamp` as 'HH:mm'. */
export function toLocalTime(timestamp, utcOffsetMinutes) {
  return new Date(toWallClockMs(timestamp, utcOffsetMinutes)).toISOString().slice(11, 16);
}

/** Returns the timestamp of `time` ('HH:mm') on `date` in the device time zone. */
export function toTimestamp(date, time) {
  return moment(`${date} ${time}`, 'YYYY-MM-DD HH:mm').valueOf();
}
