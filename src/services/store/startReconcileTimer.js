import { MS_PER_MINUTE } from '../../shared/utils/calendar';
import { subscribeToClock } from '../../shared/utils/subscribeToClock';

/**
 * Reconciles on return to the foreground and each minute, which covers local midnight, the
 * quit-time rollover and milestones. Returns a function that stops the timer.
 */
export function startReconcileTimer({ store, services }) {
  return subscribeToClock(services, MS_PER_MINUTE, store.getState().reconcileRecords);
}
