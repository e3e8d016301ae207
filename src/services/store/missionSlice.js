import { removeById, upsertSorted } from '../../shared/domain/arrays';
import {
  getCompletionsByDay,
  getMissionKey,
  getReflectionsByDay,
} from '../../shared/domain/missions';

export const selectCompletionsByDay = state => getCompletionsByDay(state.records);

export const selectReflectionsByDay = state => getReflectionsByDay(state.records);

/** Returns the reflections of all attempts, oldest first. */
export const selectMissionReflections = state => state.records.missionReflections;

/** An empty `text` means that the user cleared the field. */
function setReflectionText(records, { day, text }, now) {
  const key = getMissionKey(records, day);
  if (text === '') {
    return removeById(records.missionReflections, key.id);
  }
  const createdAt = getReflectionsByDay(records).get(day)?.createdAt ?? now;
  return upsertSorted(records.missionReflections, { ...key, text, createdAt }, 'createdAt');
}

export function createMissionSlice({ updateRecords }) {
  return {
    /** Saves the reflection `text` in the same write. */
    completeMission: (day, text) =>
      updateRecords((records, now) => ({
        missionCompletions: upsertSorted(
          records.missionCompletions,
          { ...getMissionKey(records, day), completedAt: now },
          'completedAt',
        ),
        missionReflections: setReflectionText(records, { day, text }, now),
      })),

    /** Keeps the mission's reflection. */
    undoMissionCompletion: day =>
      updateRecords(records => ({
        missionCompletions: removeById(records.missionCompletions, getMissionKey(records, day).id),
      })),

    saveMissionReflection: (day, text) =>
      updateRecords((records, now) => ({
        missionReflections: setReflectionText(records, { day, text }, now),
      })),
  };
}
