import { reconcileBadges } from './badges/badges';
import { reconcileDayZeroPrompt } from './dayZero';
import { reconcileMilestones } from './milestones';
import { reconcileMaxCleanDays } from './progress';
import { reconcileTaper } from './taperCompletion';

// Each reconciler is `(records, now) => records` and reads the result of those before it.
const RECONCILERS = [
  reconcileTaper,
  reconcileDayZeroPrompt,
  reconcileMaxCleanDays,
  reconcileMilestones,
  reconcileBadges,
];

/** Applies what elapsed time or new records cause. Returns `records` itself if nothing changes. */
export function reconcileState(records, now) {
  if (records.profile === null) {
    return records;
  }
  return RECONCILERS.reduce((result, reconcile) => reconcile(result, now), records);
}
