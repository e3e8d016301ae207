import { weakMapMemoize } from 'reselect';

import { CHAPTERS } from '../../content/missions/chapters';
import { sumBy } from '../../utils/arrays';
import {
  DAYS_PER_YEAR,
  getStartOfDate,
  HOURS_PER_DAY,
  MS_PER_DAY,
  toEpochDay,
  toEpochHour,
} from '../../utils/calendar';
import { calculateProgress } from '../progress';
import { MAX_STAR_COUNT } from '../records/gameRecords';
import { isSessionCompleted } from '../sos/sosOutcomes';
import { getCompletedTaperPlan } from '../taperCompletion';

const MS_PER_PERCENT_OF_YEAR = (DAYS_PER_YEAR * MS_PER_DAY) / 100;
const MORNING_START_HOUR = 5;
const MORNING_END_HOUR = 9;
const NIGHT_START_HOUR = 22;

const TIMESTAMP_GETTERS = {
  diagnosticRuns: run => run.completedAt,
  gameScores: score => score.at,
  ifThenPlans: plan => plan.createdAt,
  logEntries: entry => entry.at,
  missionCompletions: completion => completion.completedAt,
  missionReflections: reflection => reflection.createdAt,
  savingsGoals: goal => goal.createdAt,
  sosSessions: session => session.startedAt,
  taperDays: day => getStartOfDate(day.date),
  taperPlans: plan => getStartOfDate(plan.startDate),
};

/** Counts the result of `selectItems`, which runs once per identity of `records[recordName]`. */
function createCountMetric(
  recordName,
  selectItems = items => items,
  getTimestamp = TIMESTAMP_GETTERS[recordName],
) {
  const selectMemoizedItems = weakMapMemoize(selectItems);
  return records => {
    const items = selectMemoizedItems(records[recordName]);
    return { value: items.length, getReachedAt: threshold => getTimestamp(items[threshold - 1]) };
  };
}

/** For a value stored without timestamps. The action that raises it also reconciles, at `now`. */
function createUndatedMetric(getValue) {
  return (records, now) => ({ value: getValue(records), getReachedAt: () => now });
}

/** Returns the first item for each distinct `getKey(item)`, in order. */
function listDistinct(items, getKey) {
  const keys = new Set();
  return items.filter(item => {
    const key = getKey(item);
    const isFirst = !keys.has(key);
    keys.add(key);
    return isFirst;
  });
}

function measureQuitDateReached({ profile: { quitAt } }, now) {
  return { value: now >= quitAt ? 1 : 0, getReachedAt: () => quitAt };
}

function measureDaysOff({ profile: { quitAt } }, now) {
  return {
    value: calculateProgress({ quitAt, now, slipTimestamps: [] }).daysOff,
    getReachedAt: threshold => quitAt + threshold * MS_PER_DAY,
  };
}

/** The baseline cost of all attempts over that of a year, in which price and currency cancel out. */
function measureYearlyCostPercent({ profile, quitAttempts }, now) {
  const attempts = [...quitAttempts, { quitAt: profile.quitAt, endedAt: now }];
  const getDurationMs = ({ quitAt, endedAt }) => Math.max(0, endedAt - quitAt);

  function getReachedAt(threshold) {
    let remainingMs = threshold * MS_PER_PERCENT_OF_YEAR;
    let index = 0;
    while (remainingMs > getDurationMs(attempts[index])) {
      remainingMs -= getDurationMs(attempts[index]);
      index += 1;
    }
    return attempts[index].quitAt + remainingMs;
  }

  return {
    value: Math.floor(sumBy(attempts, getDurationMs) / MS_PER_PERCENT_OF_YEAR),
    getReachedAt,
  };
}

/** A plan that was followed by an extension does not count. */
function measureCompletedTapers(records) {
  const plan = getCompletedTaperPlan(records);
  return { value: plan === null ? 0 : 1, getReachedAt: () => plan.completedAt };
}

/** A mission that is repeated in a later attempt counts once toward its chapter. */
function createChapterMetric({ firstDay, lastDay }) {
  return createCountMetric('missionCompletions', completions =>
    listDistinct(
      completions.filter(({ day }) => day >= firstDay && day <= lastDay),
      completion => completion.day,
    ),
  );
}

const listCompletedSessions = weakMapMemoize(sessions => sessions.filter(isSessionCompleted));

function createSosHourMetric(isHourIncluded) {
  return createCountMetric('sosSessions', sessions =>
    listCompletedSessions(sessions).filter(({ startedAt, utcOffsetMinutes }) =>
      isHourIncluded(toEpochHour(startedAt, utcOffsetMinutes) % HOURS_PER_DAY),
    ),
  );
}

function listFirstEntriesOfDays(entries) {
  return listDistinct(
    entries.filter(entry => entry.kind !== 'slip'),
    entry => toEpochDay(entry.at, entry.utcOffsetMinutes),
  );
}

function isTaggedCraving(entry) {
  return entry.kind === 'craving' && entry.triggerIds.length > 0;
}

/** Returns the first craving of each trigger. A craving with two new triggers appears twice. */
function listFirstCravingsOfTriggers(entries) {
  const cravingsByTriggerId = new Map();
  for (const entry of entries) {
    for (const triggerId of entry.triggerIds) {
      if (entry.kind === 'craving' && !cravingsByTriggerId.has(triggerId)) {
        cravingsByTriggerId.set(triggerId, entry);
      }
    }
  }
  return [...cravingsByTriggerId.values()];
}

function createLevelMetric(game, minStarCount) {
  return createCountMetric('gameScores', scores =>
    listDistinct(
      scores.filter(score => score.game === game && score.starCount >= minStarCount),
      score => score.level,
    ),
  );
}

/** The metrics that rise after `quitAt` without any action of the user. */
export const QUIT_DATE_METRICS = {
  quitDateReached: measureQuitDateReached,
  daysOff: measureDaysOff,
  yearlyCostPercent: measureYearlyCostPercent,
  completedTapers: measureCompletedTapers,
};

/**
 * Each metric is `(records, now) => ({ value, getReachedAt })`. `getReachedAt(threshold)` returns
 * when the metric reached a `threshold` from 1 to `value`.
 *
 * No metric reads a slip, tells a slipped SOS session from a passed one or compares a dose with its
 * limit, so that reporting use neither earns nor delays a badge.
 */
export const BADGE_METRICS = {
  ...QUIT_DATE_METRICS,
  savingsGoals: createCountMetric('savingsGoals'),

  missions: createCountMetric('missionCompletions'),
  reflections: createCountMetric('missionReflections'),
  ...Object.fromEntries(CHAPTERS.map(chapter => [chapter.id, createChapterMetric(chapter)])),

  sosSessions: createCountMetric('sosSessions', listCompletedSessions),
  sosProtocols: createCountMetric('sosSessions', sessions =>
    listDistinct(listCompletedSessions(sessions), session => session.protocolId),
  ),
  morningSosSessions: createSosHourMetric(
    hour => hour >= MORNING_START_HOUR && hour < MORNING_END_HOUR,
  ),
  nightSosSessions: createSosHourMetric(
    hour => hour >= NIGHT_START_HOUR || hour < MORNING_START_HOUR,
  ),

  loggedDays: createCountMetric('logEntries', listFirstEntriesOfDays),
  wins: createCountMetric('logEntries', entries => entries.filter(entry => entry.kind === 'win')),
  triggers: createCountMetric('logEntries', listFirstCravingsOfTriggers),
  taggedCravings: createCountMetric('logEntries', entries => entries.filter(isTaggedCraving)),

  reasons: createUndatedMetric(records => records.profile.reasons.length),
  plans: createCountMetric('ifThenPlans'),

  taperPlans: createCountMetric('taperPlans'),
  taperDays: createCountMetric('taperDays'),

  diagnosticRuns: createCountMetric('diagnosticRuns'),
  clearedLevels: createLevelMetric('mindclear', 1),
  perfectLevels: createLevelMetric('mindclear', MAX_STAR_COUNT),
  clearedCourses: createLevelMetric('tracing', 1),
  perfectCourses: createLevelMetric('tracing', MAX_STAR_COUNT),
  tracingRuns: createCountMetric('gameScores', scores =>
    scores.filter(score => score.game === 'tracing'),
  ),

  signals: createUndatedMetric(records => records.beaconActivity.postCount),
  supportedSignals: createUndatedMetric(records => records.beaconActivity.supportCount),
};
