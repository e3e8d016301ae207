import { weakMapMemoize } from 'reselect';

import { countDaysBetween, toLocalDate, toLocalTime } from '../utils/calendar';

const DATE_STYLES = {
  short: { month: 'short', day: 'numeric' },
  medium: { year: 'numeric', month: 'short', day: 'numeric' },
  long: { weekday: 'long', month: 'long', day: 'numeric' },
  full: { year: 'numeric', month: 'long', day: 'numeric' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
};

const RELATIVE_DAY_NAMES = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
const MONTH_AND_DAY = /[a-z] \d{1,2}\b|\b\d{1,2} [A-Z]/;

function getRelativeDayName(date, today) {
  return RELATIVE_DAY_NAMES[countDaysBetween(today, date)];
}

function isSameYear(firstDate, secondDate) {
  return firstDate.slice(0, 4) === secondDate.slice(0, 4);
}

/** Returns date formatters with English names, as in the rest of the app, in regional order. */
export function createDateFormatters({ countryCode, uses24HourClock }) {
  // Inputs are wall-clock values, so formatting in UTC is independent of the device time zone.
  const createFormat = options =>
    new Intl.DateTimeFormat(`en-${countryCode}`, { ...options, timeZone: 'UTC' });
  const getDateFormat = weakMapMemoize(style => createFormat(DATE_STYLES[style]));

  /** Formats a 'YYYY-MM-DD' `date` in one of DATE_STYLES. No line breaks between month and day. */
  function formatDate(date, style) {
    return getDateFormat(style)
      .format(Date.parse(date))
      .replace(MONTH_AND_DAY, text => text.replace(' ', '\u00A0'));
  }

  /** For headings, fields and sheets: "Today", "Monday, January 11" or "March 3, 2025". */
  function formatRelativeDate(date, today) {
    return (
      getRelativeDayName(date, today) ?? formatDate(date, isSameYear(date, today) ? 'long' : 'full')
    );
  }

  /** For rows and tiles: "Today", "Jan 11" or "Mar 3, 2025". */
  function formatShortDate(date, today) {
    return (
      getRelativeDayName(date, today) ??
      formatDate(date, isSameYear(date, today) ? 'short' : 'medium')
    );
  }

  /** `formatShortDate` for use after a verb: "today", "Jan 11" or "Mar 3, 2025". */
  function formatInlineDate(date, today) {
    return getRelativeDayName(date, today)?.toLowerCase() ?? formatShortDate(date, today);
  }

  /** Formats an 'HH:mm' `time` for the device's clock setting: "3:05 pm", unbroken, or "15:05". */
  function formatTime(time) {
    if (uses24HourClock) {
      return time;
    }
    const hour = Number(time.slice(0, 2));
    return `${hour % 12 || 12}:${time.slice(3)}\u00A0${hour < 12 ? 'am' : 'pm'}`;
  }

  /** Formats a whole `hour` from 0 to 24: "3 pm" or "15:00". */
  function formatHour(hour) {
    return formatTime(`${String(hour % 24).padStart(2, '0')}:00`).replace(':00\u00A0', '\u00A0');
  }

  function formatDateAt(timestamp, style) {
    return formatDate(toLocalDate(timestamp), style);
  }

  /** Without `utcOffsetMinutes`, the device's time zone applies. */
  function formatTimeAt(timestamp, utcOffsetMinutes) {
    return formatTime(toLocalTime(timestamp, utcOffsetMinutes));
  }

  /** "Jan 8, 2027 at 2:30 pm". */
  function formatDateTime(timestamp) {
    return `${formatDateAt(timestamp, 'medium')} at ${formatTimeAt(timestamp)}`;
  }

  /** "Today at 2:30 pm". */
  function formatRelativeDateTime(timestamp, today, utcOffsetMinutes) {
    const dateText = formatRelativeDate(toLocalDate(timestamp, utcOffsetMinutes), today);
    return `${dateText} at ${formatTimeAt(timestamp, utcOffsetMinutes)}`;
  }

  return {
    formatDate,
    formatDateAt,
    formatDateTime,
    formatHour,
    formatInlineDate,
    formatRelativeDate,
    formatRelativeDateTime,
    formatShortDate,
    formatTime,
    formatTimeAt,
  };
}
