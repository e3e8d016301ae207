import { createRange, rankIndexes, sumBy } from '../../utils/arrays';
import { DAYS_PER_WEEK, getWeekdayIndex, HOURS_PER_DAY } from '../../utils/calendar';

export const MIN_DAILY_PEAK_EVENT_COUNT = 5;

const MIN_WEEKDAY_PEAK_COUNT = 4;
const MIN_WEEKDAY_RATIO_TO_MEAN = 1.3;

function addHours(hour, hourCount) {
  return (hour + hourCount + HOURS_PER_DAY) % HOURS_PER_DAY;
}

/** Applies a three-point kernel to 24 hourly `values`, wrapping around midnight. */
export function convolveHours(values, [previousWeight, currentWeight, nextWeight]) {
  return values.map(
    (value, hour) =>
      previousWeight * values[addHours(hour, -1)] +
      currentWeight * value +
      nextWeight * values[addHours(hour, 1)],
  );
}

export function countEventsByHour(events) {
  const counts = Array(HOURS_PER_DAY).fill(0);
  for (const { hour } of events) {
    counts[hour] += 1;
  }
  return counts;
}

/** Returns seven rows of hourly counts, Monday first. */
export function countEventsByWeekdayAndHour(events) {
  const rows = createRange(DAYS_PER_WEEK).map(() => Array(HOURS_PER_DAY).fill(0));
  for (const { epochDay, hour } of events) {
    rows[getWeekdayIndex(epochDay)][hour] += 1;
  }
  return rows;
}

/**
 * Returns the three consecutive hours with the most events as `{ hours, startHour, endHour, count }`,
 * without their empty hours. `endHour` is exclusive. Returns null if every count is 0.
 */
export function findPeakPeriod(hourlyCounts) {
  const windowCounts = convolveHours(hourlyCounts, [1, 1, 1]);
  const [centerHour] = rankIndexes(windowCounts);
  const count = windowCounts[centerHour];
  const hours = [-1, 0, 1]
    .map(offset => addHours(centerHour, offset))
    .filter(hour => hourlyCounts[hour] > 0);
  return count === 0 ? null : { hours, startHour: hours[0], endHour: hours.at(-1) + 1, count };
}

/** Returns `findPeakPeriod(hourlyCounts)`, or null below MIN_DAILY_PEAK_EVENT_COUNT events. */
export function findDailyPeak(hourlyCounts) {
  const eventCount = sumBy(hourlyCounts, count => count);
  return eventCount < MIN_DAILY_PEAK_EVENT_COUNT ? null : findPeakPeriod(hourlyCounts);
}

/**
 * Returns the highest of `peaks`, the peak periods of the weekdays with an event, or null below
 * MIN_WEEKDAY_PEAK_COUNT. It adds `isDominant`, which is true if it stands out from the weekly mean.
 */
export function findWeekdayPeak(peaks) {
  const [topIndex] = rankIndexes(peaks.map(peak => peak.count));
  const topPeak = peaks[topIndex];
  const meanCount = sumBy(peaks, peak => peak.count) / DAYS_PER_WEEK;
  return topPeak.count < MIN_WEEKDAY_PEAK_COUNT
    ? null
    : { ...topPeak, isDominant: topPeak.count >= MIN_WEEKDAY_RATIO_TO_MEAN * meanCount };
}
