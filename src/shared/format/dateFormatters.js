import { weakMapMemoize } from 'reselect';

import { countDaysBetween } from '../domain/calendar';

const DATE_STYLES = {
  short: { month: 'short', day: 'numeric' },
  medium: { year: 'numeric', month: 'short', day: 'numeric' },
  long: { weekday: 'long', month: 'long', day: 'numeric' },
  full: { year: 'numeric', month: 'long', day: 'numeric' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  month: { year: 'numeric', month: 'short' },
};

const RELATIVE_DAY_NAMES = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Returns date formatters with English names, as in the rest of the app, in regional order. */
export function createDateFormatters({ countryCode, uses24HourClock }) {
  // Inputs are wall-clock values, so formatting in UTC is independent of the device time zone.
  const createFormat = options =>
    new Intl.DateTimeFormat(`en-${countryCode}`, { ...options, timeZone: 'UTC' });
  const getDateFormat = weakMapMemoize(style => createFormat(DATE_STYLES[style]));

  /** Formats a 'YYYY-MM-DD' `date` in one of DATE_STYLES. */
  function formatDate(date, style) {
    return getDateFormat(style).format(Date.parse(date));
  }

  /** "Today", "Monday, January 11", or "March 3, 2025" in another year than `today`. */
  function formatRelativeDate(date, today) {
    const isSameYear = date.slice(0, 4) === today.slice(0, 4);
    return (
      RELATIVE_DAY_NAMES[countDaysBetween(today, date)] ??
      formatDate(date, isSameYear ? 'long' : 'full')
    );
  }

  /** Formats an 'HH:mm' `time` for the device's clock setting: "3:05 pm" or "15:05". */
  function formatTime(time) {
    if (uses24HourClock) {
      return time;
    }
    const hour = Number(time.slice(0, 2));
    return `${hour % 12 || 12}:${time.slice(3)} ${hour < 12 ? 'am' : 'pm'}`;
  }

  /** Formats a whole `hour` from 0 to 24: "3 pm" or "15:00". */
  function formatHour(hour) {
    return formatTime(`${String(hour % 24).padStart(2, '0')}:00`).replace(':00 ', ' ');
  }

  return { formatDate, formatRelativeDate, formatTime, formatHour };
}
