import { listChapterMissions } from '../../src/shared/content/missions';
import { CHAPTERS } from '../../src/shared/content/missions/chapters';
import { listProtocols } from '../../src/shared/content/protocols';
import { TRACING_COURSES } from '../../src/shared/content/tracingCourses';
import { FREE_LEVEL_COUNT, LEVEL_COUNT } from '../../src/shared/domain/games/mindClearLevels';
import { listBuiltInTriggers } from '../../src/shared/domain/log/triggers';
import { isTaperAvailable } from '../../src/shared/domain/profile/quitMethods';
import { reconcileState } from '../../src/shared/domain/reconcileState';
import { DEFAULT_RECORDS } from '../../src/shared/domain/records/recordTypes';
import { createRange } from '../../src/shared/utils/arrays';
import { buildDiagnosticHistory } from './diagnosticRuns';
import { buildGameScore } from './gameScores';
import { buildIfThenPlan } from './insights';
import { buildCraving, buildWin } from './logEntries';
import { buildMissionCompletion, buildMissionReflection } from './missions';
import { buildProfile } from './profiles';
import { buildSavingsGoal } from './savingsGoals';
import { buildSosSession } from './sosSessions';
import { buildTaperRecords } from './taper';
import { getTimestampDaysAgo, NOW } from './time';

const DAYS_OFF = 1000;
const TAPER_DAY_COUNT = 20;

/** Adds the unlocks that `records` have earned at NOW, all seen except for `unseenIds`. */
export function addBadgeUnlocks(records, unseenIds = []) {
  const { badgeUnlocks } = reconcileState({ ...DEFAULT_RECORDS, ...records }, NOW);
  return {
    ...records,
    badgeUnlocks: badgeUnlocks.map(unlock => ({
      ...unlock,
      isSeen: !unseenIds.includes(unlock.badgeId),
    })),
  };
}

function getDayTimestamp(day) {
  return getTimestampDaysAgo(DAYS_OFF - day);
}

function buildQuitRecords(nicotineType) {
  const usage = { nicotineType, reasons: ['Sleep', 'Money', 'Family'] };
  if (!isTaperAvailable(nicotineType)) {
    return { profile: buildProfile({ ...usage, quitAt: getDayTimestamp(0) }) };
  }
  return buildTaperRecords({
    usage,
    elapsedDays: DAYS_OFF + TAPER_DAY_COUNT,
    durationDays: TAPER_DAY_COUNT,
    doses: Array(TAPER_DAY_COUNT).fill(1),
  });
}

function buildMissionRecords(nicotineType) {
  const missions = CHAPTERS.flatMap(chapter => listChapterMissions(chapter.id, nicotineType));
  return {
    missionCompletions: missions.map(({ day }) =>
      buildMissionCompletion({ day, completedAt: getDayTimestamp(day) }),
    ),
    missionReflections: missions
      .filter(mission => mission.reflectionPrompt)
      .map(({ day }) => buildMissionReflection({ day, createdAt: getDayTimestamp(day) })),
  };
}

function buildCravingRecords(nicotineType) {
  const protocols = listProtocols(nicotineType);
  const triggers = listBuiltInTriggers(nicotineType);
  return {
    logEntries: createRange(150).flatMap(day => [
      buildCraving({ at: getDayTimestamp(day), triggerIds: [triggers[day % triggers.length].id] }),
      buildWin({ at: getDayTimestamp(day) }),
    ]),
    // Intervals of 1.1 days rotate the sessions through the hours of the day.
    sosSessions: createRange(75).map(index =>
      buildSosSession({
        startedAt: getDayTimestamp(index * 1.1),
        protocolId: protocols[index % protocols.length].id,
      }),
    ),
    ifThenPlans: triggers.map(trigger => buildIfThenPlan({ triggerId: trigger.id })),
  };
}

function buildGameScores(isPremium) {
  const courseCount = TRACING_COURSES.filter(course => isPremium || !course.isAdvanced).length;
  return [
    ...createRange(isPremium ? LEVEL_COUNT : FREE_LEVEL_COUNT).map(index =>
      buildGameScore({ level: index + 1 }),
    ),
    ...createRange(25).map(index =>
      buildGameScore({ game: 'tracing', level: (index % courseCount) + 1 }),
    ),
  ];
}

/** Builds the records of a user on Day 1,000 who has used every feature available to them. */
export function buildCompleteHistory({ nicotineType, isPremium }) {
  return {
    ...buildQuitRecords(nicotineType),
    ...buildMissionRecords(nicotineType),
    ...buildCravingRecords(nicotineType),
    gameScores: buildGameScores(isPremium),
    diagnosticRuns: buildDiagnosticHistory(Array(100).fill(300)),
    savingsGoals: [buildSavingsGoal()],
    beaconActivity: { postCount: 20, supportCount: 50 },
    dayZeroPrompt: null,
  };
}
