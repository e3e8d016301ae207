import { selectCompletionsByDay } from '../../../services/store/missionSlice';
import { selectNicotineType } from '../../../services/store/profileSlice';
import { useProgressValue } from '../../../services/store/progressHooks';
import { useAppStore } from '../../../services/store/StoreContext';
import { countChapterCompletions, getMission } from '../../../shared/domain/missions';
import { getMissionSchedule, listMissionDays } from '../../../shared/domain/missionSchedule';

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
