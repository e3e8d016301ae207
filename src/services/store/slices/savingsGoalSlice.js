import { findActiveGoal, getGoalStartChanges } from '../../../shared/domain/savingsGoals';
import { removeById, updateById } from '../../../shared/utils/arrays';

/** Returns all savings goals, oldest first. */
export const selectSavingsGoals = state => state.records.savingsGoals;

export const selectActiveGoal = state => findActiveGoal(selectSavingsGoals(state));

export function createSavingsGoalSlice({ services, updateRecords }) {
  return {
    /** Completes the active goal, if there is one. `fields` is `{ name, price }`. */
    startSavingsGoal: fields =>
      updateRecords((records, now) =>
        getGoalStartChanges(records, { ...fields, id: services.generateId() }, now),
      ),

    /** `fields` is `{ name, price }`, with `price` in the profile's current currency. */
    updateSavingsGoal: (id, fields) =>
      updateRecords(({ profile, savingsGoals }) => ({
        savingsGoals: updateById(savingsGoals, id, { ...fields, currency: profile.currency }),
      })),

    deleteSavingsGoal: id =>
      updateRecords(({ savingsGoals }) => ({ savingsGoals: removeById(savingsGoals, id) })),

    /** Undoes `deleteSavingsGoal`, unless another goal has become active since. */
    restoreSavingsGoal: goal =>
      updateRecords(({ savingsGoals }) =>
        findActiveGoal(savingsGoals) ? null : { savingsGoals: [...savingsGoals, goal] },
      ),
  };
}
