import { createRange, sumBy } from './arrays';
import {
  convertEpochDayToDate,
  convertEpochHourToDay,
  DAYS_PER_WEEK,
  HOURS_PER_DAY,
  toEpochDay,
} from './calendar';
import { listCravingEvents, sliceRecordsByDay } from './cravingEvents';
import { countTriggers } from './triggers';

// A summary is `{ firstDate, lastDate, events, trackedDayCount, dailyRate, meanIntensity }`. A day
// is tracked from the installation or the oldest record. `dailyRate` is null without a tracked day,
// and `meanIntensity` is null without a rated event.
//
// A trend is a summary with `buckets`: the summaries of its parts of `bucketDays`, oldest first.

export const RECENT_WEEK_COUNT = 4;

const MAX_BUCKET_COUNT = 8;

function getFirstTrackedDay({ profile, logEntries, sosSessions }) {
  return Math.min(
    toEpochDay(profile.createdAt),
    ...logEntries.slice(0, 1).map(entry => toEpochDay(entry.at, entry.utcOffsetMinutes)),
    ...sosSessions
      .slice(0, 1)
      .map(session => toEpochDay(session.startedAt, session.utcOffsetMinutes)),
  );
}

/** Counts the tracked days up to and including today. The result is at least 1. */
export function countTrackedDays(records, currentEpochHour) {
  return Math.max(1, convertEpochHourToDay(currentEpochHour) - getFirstTrackedDay(records) + 1);
}

function createSummary({ events, firstDay, lastDay, firstTrackedDay }) {
  const ratedEvents = events.filter(event => event.intensity !== null);
  const totalIntensity = sumBy(ratedEvents, event => event.intensity);
  const trackedDayCount = Math.max(0, lastDay - Math.max(firstDay, firstTrackedDay) + 1);
  return {
    firstDate: convertEpochDayToDate(firstDay),
    lastDate: convertEpochDayToDate(lastDay),
    events,
    trackedDayCount,
    dailyRate: trackedDayCount === 0 ? null : events.length / trackedDayCount,
    meanIntensity: ratedEvents.length === 0 ? null : totalIntensity / ratedEvents.length,
  };
}

function buildTrend(records, { lastDay, bucketCount, bucketDays, lastEpochHour = Infinity }) {
  const firstDay = lastDay - bucketCount * bucketDays + 1;
  const firstTrackedDay = getFirstTrackedDay(records);
  const events = listCravingEvents(sliceRecordsByDay(records, firstDay, lastDay)).filter(
    event => event.epochHour <= lastEpochHour,
  );
  const eventsByBucket = createRange(bucketCount).map(() => []);
  for (const event of events) {
    eventsByBucket[Math.floor((event.epochDay - firstDay) / bucketDays)].push(event);
  }

  const buckets = eventsByBucket.map((bucketEvents, index) =>
    createSummary({
      events: bucketEvents,
      firstDay: firstDay + index * bucketDays,
      lastDay: firstDay + (index + 1) * bucketDays - 1,
      firstTrackedDay,
    }),
  );
  return { ...createSummary({ events, firstDay, lastDay, firstTrackedDay }), bucketDays, buckets };
}

/**
 * Returns the daily trend of the 7 days that end `weeksAgo` weeks before today. Its `previousWeek`
 * is null if that week is untracked. Today is incomplete, so for the latest week `previousWeek`
 * stops at the same hour of its last day.
 */
export function buildWeekTrend(records, currentEpochHour, weeksAgo) {
  const lastDay = convertEpochHourToDay(currentEpochHour) - weeksAgo * DAYS_PER_WEEK;
  const dailyBuckets = { bucketCount: DAYS_PER_WEEK, bucketDays: 1 };
  const previousWeek = buildTrend(records, {
    ...dailyBuckets,
    lastDay: lastDay - DAYS_PER_WEEK,
    lastEpochHour: currentEpochHour - DAYS_PER_WEEK * HOURS_PER_DAY,
  });
  return {
    ...buildTrend(records, { ...dailyBuckets, lastDay }),
    previousWeek: previousWeek.trackedDayCount === 0 ? null : previousWeek,
  };
}

/** Returns the weekly trend of the RECENT_WEEK_COUNT weeks that end today. */
export function buildRecentTrend(records, currentEpochHour) {
  return buildTrend(records, {
    lastDay: convertEpochHourToDay(currentEpochHour),
    bucketCount: RECENT_WEEK_COUNT,
    bucketDays: DAYS_PER_WEEK,
  });
}

/** Returns the trend of every tracked day, in buckets of at least a week. */
export function buildLongRangeTrend(records, currentEpochHour) {
  const dayCount = countTrackedDays(records, currentEpochHour);
  const bucketDays = Math.max(DAYS_PER_WEEK, Math.ceil(dayCount / MAX_BUCKET_COUNT));
  return buildTrend(records, {
    lastDay: convertEpochHourToDay(currentEpochHour),
    bucketCount: Math.max(RECENT_WEEK_COUNT, Math.ceil(dayCount / bucketDays)),
    bucketDays,
  });
}

/** Adds the `change` from `previousWeek` to the result of `countTriggers`, or null without one. */
export function listTriggerChanges({ events, previousWeek }) {
  const previousCountsById = new Map(
    countTriggers(previousWeek?.events ?? []).map(({ triggerId, count }) => [triggerId, count]),
  );
  return countTriggers(events).map(({ triggerId, count }) => ({
    triggerId,
    count,
    change: previousWeek ? count - (previousCountsById.get(triggerId) ?? 0) : null,
  }));
}
