import { MS_PER_MINUTE } from '../../shared/utils/calendar';
import { subscribeToClock } from '../../shared/utils/subscribeToClock';

/**
 * Retries `anonIdsToUnregister` after launch, on return to the foreground and each minute.
 * Returns a function that stops the retries.
 */
export function startUnregistrationRetry({ store, services }) {
  const { unregisterDeletedDevices } = store.getState();

  const unsubscribeFromStore = store.subscribe((state, previousState) => {
    if (previousState.loadStatus === 'pending' && state.loadStatus !== 'pending') {
      unregisterDeletedDevices();
    }
  });
  const unsubscribeFromClock = subscribeToClock(services, MS_PER_MINUTE, unregisterDeletedDevices);

  return () => {
    unsubscribeFromStore();
    unsubscribeFromClock();
  };
}
