import { countChapterCompletions, getMission } from '../../../shared/domain/missions/missions';
import {
  getMissionSchedule,
  listMissionDays,
} from '../../../shared/domain/missions/missionSchedule';
import { selectCompletionsByDay } from '../slices/missionSlice';
import { selectNicotineType } from '../slices/profileSlice';
import { useProgressValue } from './progressHooks';
import { useAppStore } from './useAppStore';

/** Returns the result of `getMissionSchedule`. The timer re-renders only when it changes. */
export function useMissionSchedule() {
  const missionCompletions = useAppStore(state => state.records.missionCompletions);
  return useProgressValue((records, now) =>
    getMissionSchedule({ ...records, missionCompletions }, now),
  );
}

export function useMission(day) {
  return getMission(day, useAppStore(selectNicotineType));
}

export function useIsMissionCompleted(day) {
  return useAppStore(state => selectCompletionsByDay(state).has(day));
}

export function useChapterCounts(chapter) {
  return {
    completedCount: countChapterCompletions(chapter, useAppStore(selectCompletionsByDay)),
    missionCount: listMissionDays(chapter).length,
  };
}
