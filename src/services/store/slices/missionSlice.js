import {
  getCompletionsByDay,
  getMissionKey,
  getReflectionsByDay,
  setReflectionText,
} from '../../../shared/domain/missions/missions';
import { removeById, upsertSorted } from '../../../shared/utils/arrays';

export const selectCompletionsByDay = state => getCompletionsByDay(state.records);

export const selectReflectionsByDay = state => getReflectionsByDay(state.records);

/** Returns the reflections of all attempts, oldest first. */
export const selectMissionReflections = state => state.records.missionReflections;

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
