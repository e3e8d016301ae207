import { startUnregistrationRetry } from './beacon/startUnregistrationRetry';
import { startEntitlementSync } from './billing/startEntitlementSync';
import { startReminderSync } from './reminders/startReminderSync';
import { startReconcileTimer } from './store/startReconcileTimer';
import { startWidgetSync } from './widget/startWidgetSync';

// Each starter is `({ store, services }) => stop`.
const SUBSCRIPTION_STARTERS = [
  startReconcileTimer,
  startWidgetSync,
  startReminderSync,
  startEntitlementSync,
  startUnregistrationRetry,
];

/** Starts the work that runs for as long as the app does. Returns a function that stops it. */
export function startSubscriptions({ store, services }) {
  const stopFunctions = SUBSCRIPTION_STARTERS.map(start => start({ store, services }));
  return () => stopFunctions.forEach(stop => stop());
}
