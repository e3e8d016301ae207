import { startReconcileTimer } from './store/startReconcileTimer';

// Each starter is `({ store, services }) => stop`.
const SUBSCRIPTION_STARTERS = [startReconcileTimer];

/** Starts the work that runs for as long as the app does. Returns a function that stops it. */
export function startSubscriptions({ store, services }) {
  const stopFunctions = SUBSCRIPTION_STARTERS.map(start => start({ store, services }));
  return () => stopFunctions.forEach(stop => stop());
}
