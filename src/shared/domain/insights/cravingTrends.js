import { createInclusiveRange } from '../../utils/arrays';
import {
  convertDateToEpochDay,
  convertEpochDayToDate,
  convertEpochHourToDay,
  DAYS_PER_WEEK,
  HOURS_PER_DAY,
  MONTHS_PER_YEAR,
  toEpochDay,
} from '../../utils/calendar';
import { countTriggers, countTriggersById } from '../log/triggers';
import { listCravingEvents, sliceRecordsByDay } from './cravingEvents';

// A summary is `{ firstDate, lastDate, events, trackedDayCount, dailyRate, meanIntensity }`. A day
// is tracked from the installation or the oldest record. `dailyRate` is null without a tracked day,
// and `meanIntensity` is null without a rated event.
//
// A trend is a summary with `buckets`: the summaries of its parts, oldest first. Its `bucketUnit` is
// 'day', 'week', 'month', 'quarter' or 'year'.

export const RECENT_WEEK_COUNT = 4;

const MAX_BUCKET_COUNT = 6;
const MONTH_COUNT_BY_UNIT = { month: 1, quarter: 3, year: MONTHS_PER_YEAR };

/** Today is tracked even if travel west or a clock change puts it before every record. */
function getFirstTrackedDay({ profile, logEntries, sosSessions }, currentEpochHour) {
  return Math.min(
    convertEpochHourToDay(currentEpochHour),
    toEpochDay(profile.createdAt),
    ...logEntries.slice(0, 1).map(entry => toEpochDay(entry.at, entry.utcOffsetMinutes)),
    ...sosSessions
      .slice(0, 1)
      .map(session => toEpochDay(session.startedAt, session.utcOffsetMinutes)),
  );
}

/** Counts the tracked days up to and including today. The result is at least 1. */
export function countTrackedDays(records, currentEpochHour) {
  return (
    convertEpochHourToDay(currentEpochHour) - getFirstTrackedDay(records, currentEpochHour) + 1
  );
}

function calculateMeanIntensity(events) {
  let totalIntensity = 0;
  let ratedCount = 0;
  for (const { intensity } of events) {
    if (intensity !== null) {
      totalIntensity += intensity;
      ratedCount += 1;
    }
  }
  return ratedCount === 0 ? null : totalIntensity / ratedCount;
}

function createSummary({ events, firstDay, lastDay, firstTrackedDay }) {
  const trackedDayCount = Math.max(0, lastDay - Math.max(firstDay, firstTrackedDay) + 1);
  return {
    firstDate: convertEpochDayToDate(firstDay),
    lastDate: convertEpochDayToDate(lastDay),
    events,
    trackedDayCount,
    dailyRate: trackedDayCount === 0 ? null : events.length / trackedDayCount,
    meanIntensity: calculateMeanIntensity(events),
  };
}

/** `startDays` has the first epoch day of each bucket, ascending. The last bucket ends on `lastDay`. */
function buildTrend(records, currentEpochHour, range) {
  const { bucketUnit, startDays, lastDay, lastEpochHour = Infinity } = range;
  const [firstDay] = startDays;
  const firstTrackedDay = getFirstTrackedDay(records, currentEpochHour);
  const events = listCravingEvents(sliceRecordsByDay(records, firstDay, lastDay)).filter(
    event => event.epochHour <= lastEpochHour,
  );
  const eventsByBucket = startDays.map(() => []);
  for (const event of events) {
    // A loop avoids the callback calls of `findLastIndex`, which are slow without a JIT.
    let index = startDays.length - 1;
    while (startDays[index] > event.epochDay) {
      index -= 1;
    }
    eventsByBucket[index].push(event);
  }

  const lastDays = [...startDays.slice(1).map(startDay => startDay - 1), lastDay];
  const buckets = eventsByBucket.map((bucketEvents, index) =>
    createSummary({
      events: bucketEvents,
      firstDay: startDays[index],
      lastDay: lastDays[index],
      firstTrackedDay,
    }),
  );
  return { ...createSummary({ events, firstDay, lastDay, firstTrackedDay }), bucketUnit, buckets };
}

function createDailyRange(lastDay) {
  const startDays = createInclusiveRange(lastDay - DAYS_PER_WEEK + 1, lastDay);
  return { bucketUnit: 'day', startDays, lastDay };
}

function createWeeklyRange(lastDay, weekCount) {
  const firstDay = lastDay - weekCount * DAYS_PER_WEEK + 1;
  const startDays = createInclusiveRange(firstDay, lastDay, DAYS_PER_WEEK);
  return { bucketUnit: 'week', startDays, lastDay };
}

/** Returns the number of months from January of year 0 to the month of `epochDay`. */
function getMonthIndex(epochDay) {
  const [year, month] = convertEpochDayToDate(epochDay).split('-').map(Number);
  return year * MONTHS_PER_YEAR + month - 1;
}

function getMonthStartDay(monthIndex) {
  const month = String((monthIndex % MONTHS_PER_YEAR) + 1).padStart(2, '0');
  return convertDateToEpochDay(`${Math.floor(monthIndex / MONTHS_PER_YEAR)}-${month}-01`);
}

/** Covers the days from `firstDay` to `lastDay` with calendar months, quarters or years. */
function createCalendarRange(firstDay, lastDay, bucketUnit) {
  const monthCount = MONTH_COUNT_BY_UNIT[bucketUnit];
  const firstMonthIndex = Math.floor(getMonthIndex(firstDay) / monthCount) * monthCount;
  const monthIndexes = createInclusiveRange(firstMonthIndex, getMonthIndex(lastDay), monthCount);
  return { bucketUnit, startDays: monthIndexes.map(getMonthStartDay), lastDay };
}

/**
 * Returns the daily trend of the 7 days that end `weeksAgo` weeks before today. Its `previousWeek`
 * is null if that week is untracked. Today is incomplete, so for the latest week `previousWeek`
 * stops at the same hour of its last day.
 */
export function buildWeekTrend(records, currentEpochHour, weeksAgo) {
  const lastDay = convertEpochHourToDay(currentEpochHour) - weeksAgo * DAYS_PER_WEEK;
  const previousWeek = buildTrend(records, currentEpochHour, {
    ...createDailyRange(lastDay - DAYS_PER_WEEK),
    lastEpochHour: currentEpochHour - DAYS_PER_WEEK * HOURS_PER_DAY,
  });
  return {
    ...buildTrend(records, currentEpochHour, createDailyRange(lastDay)),
    previousWeek: previousWeek.trackedDayCount === 0 ? null : previousWeek,
  };
}

/** Returns the weekly trend of the RECENT_WEEK_COUNT weeks that end today. */
export function buildRecentTrend(records, currentEpochHour) {
  const lastDay = convertEpochHourToDay(currentEpochHour);
  return buildTrend(records, currentEpochHour, createWeeklyRange(lastDay, RECENT_WEEK_COUNT));
}

/** Returns the trend of every tracked day, in the smallest unit that fits MAX_BUCKET_COUNT buckets. */
export function buildLongRangeTrend(records, currentEpochHour) {
  const dayCount = countTrackedDays(records, currentEpochHour);
  const lastDay = convertEpochHourToDay(currentEpochHour);
  const firstDay = lastDay - dayCount + 1;
  const range = [
    createWeeklyRange(lastDay, Math.max(RECENT_WEEK_COUNT, Math.ceil(dayCount / DAYS_PER_WEEK))),
    createCalendarRange(firstDay, lastDay, 'month'),
    createCalendarRange(firstDay, lastDay, 'quarter'),
  ].find(({ startDays }) => startDays.length <= MAX_BUCKET_COUNT);
  return buildTrend(
    records,
    currentEpochHour,
    range ?? createCalendarRange(firstDay, lastDay, 'year'),
  );
}

/**
 * Adds the `change` from `previousWeek` to the result of `countTriggers`. It is null unless all of
 * that week is tracked.
 */
export function listTriggerChanges({ events, previousWeek }) {
  const previousCountsById = countTriggersById(previousWeek?.events ?? []);
  const isComparable = previousWeek?.trackedDayCount === DAYS_PER_WEEK;
  return countTriggers(events).map(({ triggerId, count }) => ({
    triggerId,
    count,
    change: isComparable ? count - (previousCountsById.get(triggerId) ?? 0) : null,
  }));
}
