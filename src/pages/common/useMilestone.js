import { useProgressValue } from '../../services/store/progressHooks';
import { listMilestones } from '../../shared/domain/milestones';

/** Returns `{ milestone, now }` and re-renders each minute. */
export function useMilestone(milestoneId) {
  return useProgressValue((records, now) => ({
    milestone: listMilestones(records, now).find(({ id }) => id === milestoneId),
    now,
  }));
}
