import { createRange } from '../../src/shared/utils/arrays';
import { addDays, toLocalDate, toTimestamp } from '../../src/shared/utils/calendar';
import { buildCraving, buildProfile } from './records';
import { getTimestampDaysAgo, NOW } from './time';

export function buildIfThenPlan({ createdAt = getTimestampDaysAgo(5), ...overrides } = {}) {
  return {
    id: crypto.randomUUID(),
    triggerId: 'stress',
    action: 'Walk for five minutes',
    createdAt,
    effectiveAt: createdAt,
    ...overrides,
  };
}

/** Returns the timestamp of the local `time` ('HH:mm') on the date `daysAgo` days before NOW. */
export function getPastTimestamp(daysAgo, time) {
  return toTimestamp(addDays(toLocalDate(NOW), -daysAgo), time);
}

export function buildPastCraving(daysAgo, time, overrides) {
  return buildCraving({ at: getPastTimestamp(daysAgo, time), ...overrides });
}

/** Builds a craving at `time` on each of the `dayCount` days before today. */
export function buildDailyCravings(dayCount, time, overrides) {
  return createRange(dayCount).map(index => buildPastCraving(dayCount - index, time, overrides));
}

/** Builds the records of a smoker who installed the app 60 days ago. It sorts `logEntries`. */
export function buildInsightRecords({ logEntries = [], ...overrides } = {}) {
  return {
    profile: buildProfile({ quitAt: getTimestampDaysAgo(60) }),
    logEntries: [...logEntries].sort((first, second) => first.at - second.at),
    sosSessions: [],
    routineChangedAt: null,
    ...overrides,
  };
}
