import { CHECK_IN_TEXTS, FINAL_CHECK_IN_TEXT } from '../../content/reminderTexts';
import { createRange } from '../../utils/arrays';
import {
  addDays,
  convertDateToEpochDay,
  DAYS_PER_WEEK,
  toLocalDate,
  toTimestamp,
} from '../../utils/calendar';
import { LINK_URLS } from '../links';

const MAX_DAILY_CHECK_IN_COUNT = 32;
const WEEKLY_CHECK_IN_COUNT = 12;

/**
 * Returns one notification for each of `times` on `date`. A time that daylight saving skips moves
 * an hour later, and one that it repeats uses its first occurrence.
 */
function listCheckInsOnDate(times, date) {
  const firstTextIndex = convertDateToEpochDay(date) * times.length;
  return times.map((time, timeIndex) => ({
    id: `check-in-${date}-${time}`,
    at: toTimestamp(date, time),
    url: LINK_URLS.home,
    ...CHECK_IN_TEXTS[(firstTextIndex + timeIndex) % CHECK_IN_TEXTS.length],
  }));
}

/**
 * Returns the check-ins from the start of `today` for an app that stays closed: daily ones, then
 * one a week, of which the last says that they stop.
 */
export function listCheckIns(times, today) {
  if (times.length === 0) {
    return [];
  }
  const dayCount = Math.floor(MAX_DAILY_CHECK_IN_COUNT / times.length);
  const dailyDates = createRange(dayCount).map(dayIndex => addDays(today, dayIndex));
  const weeklyCheckIns = createRange(WEEKLY_CHECK_IN_COUNT)
    .map(weekIndex => addDays(dailyDates.at(-1), (weekIndex + 1) * DAYS_PER_WEEK))
    .flatMap(date => listCheckInsOnDate(times.slice(0, 1), date));

  return [
    ...dailyDates.flatMap(date => listCheckInsOnDate(times, date)),
    ...weeklyCheckIns.slice(0, -1),
    { ...weeklyCheckIns.at(-1), ...FINAL_CHECK_IN_TEXT },
  ];
}

/** Returns the most recent check-in after the timestamp `seenAt` and up to `now`, or null. */
export function findDueCheckIn({ times, seenAt }, now) {
  const today = toLocalDate(now);
  const checkIns = [addDays(today, -1), today].flatMap(date => listCheckInsOnDate(times, date));
  return checkIns.findLast(({ at }) => at > seenAt && at <= now) ?? null;
}
