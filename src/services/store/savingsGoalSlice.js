import { removeById, updateById } from '../../shared/domain/arrays';
import { findActiveGoal } from '../../shared/domain/savingsGoals';

/** Returns all savings goals, oldest first. */
export const selectSavingsGoals = state => state.records.savingsGoals;

export const selectActiveGoal = state => findActiveGoal(selectSavingsGoals(state));

export function createSavingsGoalSlice({ services, updateRecords }) {
  return {
    /** Completes the active goal, if there is one. `fields` is `{ name, price }`. */
    startSavingsGoal: fields =>
      updateRecords(({ profile, savingsGoals }, now) => ({
        savingsGoals: [
          ...savingsGoals.map(goal => ({ ...goal, completedAt: goal.completedAt ?? now })),
          {
            ...fields,
            id: services.generateId(),
            currency: profile.currency,
            createdAt: now,
            completedAt: null,
          },
        ],
      })),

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
