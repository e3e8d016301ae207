import { weakMapMemoize } from 'reselect';

import { listChapterMissions } from '../../content/missions';
import { CHAPTERS } from '../../content/missions/chapters';
import { removeById, upsertSorted } from '../../utils/arrays';

/** Returns the chapter that contains `day`, or the nearest chapter. */
export function getChapterForDay(day) {
  return CHAPTERS.findLast(chapter => chapter.firstDay <= day) ?? CHAPTERS[0];
}

/** Returns the chapter whose scene illustrates `day`. Day 0 ends the prologue on the ground. */
export function getSceneChapter(day) {
  return getChapterForDay(day === 0 ? 1 : day);
}

/** Loads only the chapter that contains `day`. */
export function getMission(day, nicotineType) {
  const missions = listChapterMissions(getChapterForDay(day).id, nicotineType);
  return missions.find(mission => mission.day === day);
}

/** Returns the fields that identify the current attempt's completion or reflection for `day`. */
export function getMissionKey({ quitAttempts }, day) {
  const attemptIndex = quitAttempts.length;
  return { id: `${attemptIndex}:${day}`, attemptIndex, day };
}

const indexByDay = weakMapMemoize(
  (items, attemptIndex) =>
    new Map(items.filter(item => item.attemptIndex === attemptIndex).map(item => [item.day, item])),
);

/** Returns a Map of the current attempt's completions. */
export function getCompletionsByDay({ missionCompletions, quitAttempts }) {
  return indexByDay(missionCompletions, quitAttempts.length);
}

/** Returns a Map of the current attempt's reflections. */
export function getReflectionsByDay({ missionReflections, quitAttempts }) {
  return indexByDay(missionReflections, quitAttempts.length);
}

export function countChapterCompletions({ firstDay, lastDay }, completionsByDay) {
  return [...completionsByDay.keys()].filter(day => day >= firstDay && day <= lastDay).length;
}

/** Returns the new `missionReflections`. An empty `text` means that the user cleared the field. */
export function setReflectionText(records, { day, text }, now) {
  const key = getMissionKey(records, day);
  if (text === '') {
    return removeById(records.missionReflections, key.id);
  }
  const createdAt = getReflectionsByDay(records).get(day)?.createdAt ?? now;
  return upsertSorted(records.missionReflections, { ...key, text, createdAt }, 'createdAt');
}
