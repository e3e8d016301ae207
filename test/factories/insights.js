import { createRange } from '../../src/shared/utils/arrays';
import { buildCraving } from './logEntries';
import { buildProfile } from './profiles';
import { getPastTimestamp, getTimestampDaysAgo } from './time';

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
