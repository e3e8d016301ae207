import { calculateGoalProgress } from '../../../shared/domain/savingsGoals';
import { selectSavingsGoals } from '../slices/savingsGoalSlice';
import { useAttemptValue } from './progressHooks';
import { useAppStore } from './useAppStore';

/** Returns the result of `calculateGoalProgress`, refreshed each minute while on screen. */
export function useGoalProgress(goal) {
  const savingsGoals = useAppStore(selectSavingsGoals);
  return useAttemptValue((records, now) =>
    calculateGoalProgress(goal, { ...records, savingsGoals }, now),
  );
}
