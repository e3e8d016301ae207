import { CHAPTERS } from '../../content/missions/chapters';
import { EXTRA_DAYS, HEAD_START_DAYS, REVIEW_DAYS } from '../../content/missions/undatedDays';
import { createInclusiveRange } from '../../utils/arrays';
import {
  addDays,
  DAYS_PER_WEEK,
  getStartOfDate,
  MS_PER_DAY,
  toEpochDay,
  toLocalDate,
} from '../../utils/calendar';
import { listSlipTimestamps } from '../log/slips';
import { calculateQuitProgress, getCleanDayTimestamp } from '../progress';
import { getChapterForDay, getCompletionsByDay } from './missions';

const [PREPARATION, FIRST_CHAPTER] = CHAPTERS;
const MAINTENANCE = CHAPTERS.at(-1);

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
    return { phase: 'headStart', scheduledDay: pendingDay ?? HEAD_START_DAYS.at(-1) };
  }
  if (currentDay < MAINTENANCE.firstDay) {
    return { phase: 'daily', scheduledDay: currentDay };
  }
  const scheduledDay = listMissionDays(MAINTENANCE).findLast(day => day <= currentDay);
  return { phase: currentDay < scheduledDay + DAYS_PER_WEEK ? 'weekly' : 'ended', scheduledDay };
}

function getReviewDay(currentDay) {
  const days = currentDay < 0 ? HEAD_START_DAYS : REVIEW_DAYS;
  return days.at(currentDay % days.length);
}

/**
 * Returns the user's position in the mission schedule:
 * - `currentDay`, which is `progressDays`, or `dayNumber` before `quitAt`;
 * - `phase`: 'headStart' (before the preparation chapter), 'daily', 'weekly', 'ended', or 'extra'
 *   (from Day 0 through chapter 1, while the latest mission was completed on an earlier date);
 * - `scheduledDay`, the day of the mission that the schedule has reached;
 * - `missionDay`, the mission to offer, which differs from `scheduledDay` in the 'extra' phase;
 * - `reviewDay`, an earlier mission to offer while the schedule has nothing new, or null.
 */
export function getMissionSchedule(records, now) {
  const { hasQuit, progressDays, dayNumber } = calculateQuitProgress(records, now);
  const currentDay = hasQuit ? progressDays : dayNumber;
  const completionsByDay = getCompletionsByDay(records);

  function isCompletedBeforeToday(day) {
    const completion = completionsByDay.get(day);
    return completion !== undefined && toEpochDay(completion.completedAt) < toEpochDay(now);
  }

  const { phase, scheduledDay } = getScheduledMission(currentDay, isCompletedBeforeToday);
  const schedule = { currentDay, phase, scheduledDay, missionDay: scheduledDay, reviewDay: null };
  if (phase !== 'ended' && !isCompletedBeforeToday(scheduledDay)) {
    return schedule;
  }
  if (phase !== 'daily') {
    return { ...schedule, reviewDay: getReviewDay(currentDay) };
  }

  const extraDay = EXTRA_DAYS.find(day => !isCompletedBeforeToday(day));
  const hasExtraMission =
    hasQuit &&
    currentDay <= FIRST_CHAPTER.lastDay &&
    extraDay !== undefined &&
    !completionsByDay.has(extraDay);
  return hasExtraMission ? { ...schedule, phase: 'extra', missionDay: extraDay } : schedule;
}

/** Returns when `currentDay` reaches `day` if there is no further slip. */
export function getMissionUnlockTimestamp({ profile: { quitAt, maxCleanDays }, logEntries }, day) {
  if (getChapterForDay(day) === PREPARATION) {
    return getStartOfDate(addDays(toLocalDate(quitAt), day));
  }
  if (day <= maxCleanDays) {
    return quitAt + day * MS_PER_DAY;
  }
  return getCleanDayTimestamp({ quitAt, slipTimestamps: listSlipTimestamps(logEntries) }, day);
}
