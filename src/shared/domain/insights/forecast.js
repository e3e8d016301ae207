import { lruMemoize } from 'reselect';
import { shallow } from 'zustand/vanilla/shallow';

import { rankIndexes } from '../../utils/arrays';
import {
  addDays,
  convertDateToEpochDay,
  convertEpochDayToDate,
  convertEpochHourToDay,
  HOURS_PER_DAY,
  isWeekend,
} from '../../utils/calendar';
import { clampNumber } from '../../utils/numbers';
import { countTriggers } from '../log/triggers';
import { listRecordedEvents, sliceRecordsByDay, sliceRecordsFrom } from './cravingEvents';
import { convolveHours } from './timeOfDay';

export const FORECAST_HISTORY_DAYS = 28;
export const FORECAST_HOUR_COUNT = 3;
export const MIN_FORECAST_DAY_COUNT = 7;
export const MIN_BACKTEST_EVENT_COUNT = 10;

const HALF_LIFE_DAYS = 7;
const OTHER_DAY_TYPE_WEIGHT = 0.25;
const SMOOTHING_KERNEL = [0.25, 0.5, 0.25];
const TRAINING_ONLY_DAY_COUNT = 3;
const MIN_ACTIVE_HOUR_COUNT = 12;
const MAX_ACTIVE_HOUR_COUNT = 16;
const MIN_Z_SCORE = 2;
const MIN_USUAL_TRIGGER_COUNT = 2;

function getDayType(epochDay) {
  return isWeekend(epochDay) ? 'weekend' : 'weekday';
}

/** Returns `[epochDay, hours]` for each day with an event, oldest first. `hours` is a Set. */
function groupHoursByDay(events) {
  const hoursByDay = new Map();
  for (const { epochDay, hour } of events) {
    hoursByDay.set(epochDay, (hoursByDay.get(epochDay) ?? new Set()).add(hour));
  }
  return [...hoursByDay].sort(([firstDay], [secondDay]) => firstDay - secondDay);
}

function predictHours({ weekday, weekend }, epochDay) {
  const [sameTypeWeights, otherTypeWeights] =
    getDayType(epochDay) === 'weekday' ? [weekday, weekend] : [weekend, weekday];
  const weights = sameTypeWeights.map(
    (weight, hour) => weight + OTHER_DAY_TYPE_WEIGHT * otherTypeWeights[hour],
  );
  return rankIndexes(convolveHours(weights, SMOOTHING_KERNEL)).slice(0, FORECAST_HOUR_COUNT);
}

/**
 * Tests each of `days` on the earlier ones and then adds it to the weights. One pass suffices:
 * measuring every age from `targetEpochDay` scales a tested day's weights by a common factor, which
 * leaves its ranking unchanged.
 */
function trainForecastModel(days, targetEpochDay) {
  const weightsByDayType = {
    weekday: Array(HOURS_PER_DAY).fill(0),
    weekend: Array(HOURS_PER_DAY).fill(0),
  };
  const backtest = { dayCount: days.length, eventCount: 0, hitCount: 0 };

  days.forEach(([epochDay, hours], dayIndex) => {
    if (dayIndex >= TRAINING_ONLY_DAY_COUNT) {
      const predictedHours = predictHours(weightsByDayType, epochDay);
      backtest.eventCount += hours.size;
      backtest.hitCount += predictedHours.filter(hour => hours.has(hour)).length;
    }
    const weight = 0.5 ** ((targetEpochDay - epochDay) / HALF_LIFE_DAYS);
    for (const hour of hours) {
      weightsByDayType[getDayType(epochDay)][hour] += weight;
    }
  });
  return { weightsByDayType, backtest };
}

/** `activeHourCount` is the number of distinct hours of the day that have an event. */
export function isBacktestSignificant({ dayCount, eventCount, hitCount }, activeHourCount) {
  const chanceRate =
    FORECAST_HOUR_COUNT /
    clampNumber(activeHourCount, MIN_ACTIVE_HOUR_COUNT, MAX_ACTIVE_HOUR_COUNT);
  const expectedHitCount = eventCount * chanceRate;
  const standardDeviation = Math.sqrt(expectedHitCount * (1 - chanceRate));
  return (
    dayCount >= MIN_FORECAST_DAY_COUNT &&
    eventCount >= MIN_BACKTEST_EVENT_COUNT &&
    hitCount >= expectedHitCount + MIN_Z_SCORE * standardDeviation
  );
}

/** Merges consecutive values of the ascending `hours` into periods with their usual trigger. */
function listPeriods(hours, events) {
  return hours
    .filter(hour => !hours.includes(hour - 1))
    .map(startHour => {
      const endHour = hours.find(hour => hour >= startHour && !hours.includes(hour + 1)) + 1;
      const usualTrigger = countTriggers(
        events.filter(({ hour }) => hour >= startHour && hour < endHour),
      ).find(({ count }) => count >= MIN_USUAL_TRIGGER_COUNT);
      return { startHour, endHour, triggerId: usualTrigger?.triggerId ?? null };
    });
}

// The arrays are compared by their items, so saving an entry on the target date repeats no work.
const calculateForecast = lruMemoize(
  (logEntries, sosSessions, targetEpochDay) => {
    const events = listRecordedEvents({ logEntries, sosSessions });
    const { weightsByDayType, backtest } = trainForecastModel(
      groupHoursByDay(events),
      targetEpochDay,
    );
    const hours = predictHours(weightsByDayType, targetEpochDay).sort(
      (first, second) => first - second,
    );
    const activeHourCount = new Set(events.map(event => event.hour)).size;
    const isSupported = isBacktestSignificant(backtest, activeHourCount);
    return { hours, backtest, isSupported, periods: isSupported ? listPeriods(hours, events) : [] };
  },
  { equalityCheck: shallow, maxSize: 2 },
);

/**
 * Forecasts the craving events of the local `date` from the days before it. Returns:
 * - `hours`, the three top-ranked hours in ascending order, whatever the backtest says;
 * - `backtest`, as `{ dayCount, eventCount, hitCount }`;
 * - `isSupported`, true if the backtest beats chance;
 * - `periods`, the hours to show as `{ startHour, endHour, triggerId }`, empty unless `isSupported`.
 *   `endHour` is exclusive, and `triggerId` is null without a recurring trigger.
 */
export function forecastCravings(records, date) {
  const targetEpochDay = convertDateToEpochDay(date);
  const { logEntries, sosSessions } = sliceRecordsFrom(
    sliceRecordsByDay(records, targetEpochDay - FORECAST_HISTORY_DAYS, targetEpochDay - 1),
    records.routineChangedAt ?? 0,
  );
  return calculateForecast(logEntries, sosSessions, targetEpochDay);
}

/**
 * Returns today's forecast, or tomorrow's once today's periods are over. It adds `isTomorrow`,
 * `currentHour` and `nextPeriod`: the current or next period, or null unless `isSupported`.
 */
export function getUpcomingForecast(records, currentEpochHour) {
  const today = convertEpochDayToDate(convertEpochHourToDay(currentEpochHour));
  const currentHour = currentEpochHour % HOURS_PER_DAY;
  const todayForecast = forecastCravings(records, today);
  const nextPeriod = todayForecast.periods.find(({ endHour }) => endHour > currentHour) ?? null;
  if (nextPeriod !== null || !todayForecast.isSupported) {
    return { ...todayForecast, currentHour, isTomorrow: false, nextPeriod };
  }
  const tomorrowForecast = forecastCravings(records, addDays(today, 1));
  return {
    ...tomorrowForecast,
    currentHour,
    isTomorrow: true,
    nextPeriod: tomorrowForecast.periods[0] ?? null,
  };
}
