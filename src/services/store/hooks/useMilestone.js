import { listMilestones } from '../../../shared/domain/milestones';
import { useProgressValue } from './progressHooks';

/** Returns `{ milestone, now }` and re-renders each minute. */
export function useMilestone(milestoneId) {
  return useProgressValue((records, now) => ({
    milestone: listMilestones(records, now).find(({ id }) => id === milestoneId),
    now,
  }));
}
