import { CHAPTERS } from '../content/missions/chapters';
import { createInclusiveRange } from './arrays';
import {
  addDays,
  DAYS_PER_WEEK,
  getStartOfDate,
  MS_PER_DAY,
  toEpochDay,
  toLocalDate,
} from './calendar';
import { getChapterForDay, getCompletionsByDay } from './missions';
import { calculateQuitProgress, getCleanDayTimestamp } from './progress';
import { getSlipTimestamps } from './slips';

const PREPARATION = CHAPTERS[0];
const MAINTENANCE = CHAPTERS.at(-1);

// These preparation missions do not depend on Day 0 being near, so they are never locked.
const HEAD_START_DAYS = createInclusiveRange(PREPARATION.firstDay, -9);

// These missions suit a long-term quitter: they concern neither withdrawal nor the anniversary.
const REVIEW_DAYS = createInclusiveRange(91, 330);

/** Returns the days of `chapter` that have a mission, without loading its content. */
export function listMissionDays(chapter) {
  return createInclusiveRange(
    chapter.firstDay,
    chapter.lastDay,
    chapter === MAINTENANCE ? DAYS_PER_WEEK : 1,
  );
}

export function isMissionUnlocked(day, currentDay) {
  return day <= currentDay || HEAD_START_DAYS.includes(day);
}

function getScheduledMission(currentDay, isCompletedBeforeToday) {
  if (currentDay < PREPARATION.firstDay) {
    const pendingDay = HEAD_START_DAYS.find(day => !isCompletedBeforeToday(day));
    return { phase: 'headStart', missionDay: pendingDay ?? HEAD_START_DAYS.at(-1) };
  }
  if (currentDay < MAINTENANCE.firstDay) {
    return { phase: 'daily', missionDay: currentDay };
  }
  const missionDay = listMissionDays(MAINTENANCE).findLast(day => day <= currentDay);
  return { phase: currentDay < missionDay + DAYS_PER_WEEK ? 'weekly' : 'ended', missionDay };
}

function getReviewDay(currentDay) {
  const days = currentDay < 0 ? HEAD_START_DAYS : REVIEW_DAYS;
  return days.at(currentDay % days.length);
}

/**
 * Returns the user's position in the mission schedule:
 * - `currentDay`, which is `progressDays`, or `dayNumber` before `quitAt`;
 * - `phase`: 'headStart' (before the preparation chapter), 'daily', 'weekly' or 'ended';
 * - `missionDay`, the day of the current mission;
 * - `reviewDay`, an earlier mission to offer while the schedule has nothing new, or null.
 */
export function getMissionSchedule(records, now) {
  const { hasQuit, progressDays, dayNumber } = calculateQuitProgress(records, now);
  const currentDay = hasQuit ? progressDays : dayNumber;

  function isCompletedBeforeToday(day) {
    const completion = getCompletionsByDay(records).get(day);
    return completion !== undefined && toEpochDay(completion.completedAt) < toEpochDay(now);
  }

  const { phase, missionDay } = getScheduledMission(currentDay, isCompletedBeforeToday);
  const isIdle = phase === 'ended' || (phase !== 'daily' && isCompletedBeforeToday(missionDay));
  return { currentDay, phase, missionDay, reviewDay: isIdle ? getReviewDay(currentDay) : null };
}

/** Returns when `currentDay` reaches `day` if there is no further slip. */
export function getUnlockTimestamp({ profile: { quitAt, maxCleanDays }, logEntries }, day) {
  if (getChapterForDay(day) === PREPARATION) {
    return getStartOfDate(addDays(toLocalDate(quitAt), day));
  }
  if (day <= maxCleanDays) {
    return quitAt + day * MS_PER_DAY;
  }
  return getCleanDayTimestamp({ quitAt, slipTimestamps: getSlipTimestamps(logEntries) }, day);
}
