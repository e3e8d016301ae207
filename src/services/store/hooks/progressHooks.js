import { createSelector } from 'reselect';

import { calculateQuitProgress } from '../../../shared/domain/progress';
import { calculateSavings } from '../../../shared/domain/savings';
import { useClockValue } from '../../../shared/hooks/clockHooks';
import { selectQuitAttempts } from '../slices/profileSlice';
import { selectMilestoneRecords } from '../slices/selectMilestoneRecords';
import { selectTaperRecords } from '../slices/taperSlice';
import { useAppStore } from './useAppStore';

/** `logEntries` holds only the slips, so saving a craving or a win re-renders no progress. */
export const selectProgressRecords = createSelector(
  [selectMilestoneRecords, selectQuitAttempts],
  (milestoneRecords, quitAttempts) => ({ ...milestoneRecords, quitAttempts }),
);

/**
 * Returns `getValue(records, now)` for the records that progress depends on. The minute timer
 * re-renders only when the value differs shallowly.
 */
export function useProgressValue(getValue) {
  const records = useAppStore(selectProgressRecords);
  return useClockValue(now => getValue(records, now));
}

/** Like `useProgressValue`, with the taper's records too, so each logged dose re-renders. */
export function useAttemptValue(getValue) {
  const { taperPlans, taperDays } = useAppStore(selectTaperRecords);
  return useProgressValue((records, now) => getValue({ ...records, taperPlans, taperDays }, now));
}

/** Returns the result of `calculateQuitProgress`. The timer re-renders only when a counter moves. */
export function useProgress() {
  return useProgressValue(calculateQuitProgress);
}

/** Returns the money saved in the current attempt, refreshed each minute while on screen. */
export function useSavings() {
  return useProgressValue(calculateSavings);
}
