import { reconcileMilestones } from './milestones';
import { reconcileMaxCleanDays } from './progress';

// Each reconciler is `(records, now) => records` and reads the result of those before it.
const RECONCILERS = [reconcileMaxCleanDays, reconcileMilestones];

/** Applies what elapsed time or new records cause. Returns `records` itself if nothing changes. */
export function reconcileState(records, now) {
  if (records.profile === null) {
    return records;
  }
  return RECONCILERS.reduce((result, reconcile) => reconcile(result, now), records);
}
