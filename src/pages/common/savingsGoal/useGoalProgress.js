import { useAttemptValue } from '../../../services/store/progressHooks';
import { selectSavingsGoals } from '../../../services/store/savingsGoalSlice';
import { useAppStore } from '../../../services/store/StoreContext';
import { calculateGoalProgress } from '../../../shared/domain/savingsGoals';

/** Returns the result of `calculateGoalProgress`, refreshed each minute while on screen. */
export function useGoalProgress(goal) {
  const savingsGoals = useAppStore(selectSavingsGoals);
  return useAttemptValue((records, now) =>
    calculateGoalProgress(goal, { ...records, savingsGoals }, now),
  );
}
