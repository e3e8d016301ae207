import { shallow } from 'zustand/shallow';

import { getUtcOffsetMinutes, MS_PER_MINUTE, toEpochDay } from '../../shared/utils/calendar';
import { subscribeToClock } from '../../shared/utils/subscribeToClock';

/** Lets the first page, or the result of a save, render before `onChange` runs. */
export const SYNC_DELAY_MS = 500;

/**
 * Calls `onChange(values, now)` after the complete load, and again when the object from
 * `selectValues(state)` differs shallowly or the local date or UTC offset changes. Calls never
 * overlap, and none is made after a failed load. If `onChange` rejects, it is called again within a
 * minute. Returns a function that unsubscribes.
 */
export function subscribeToRecords({ store, services, selectValues, onChange }) {
  let appliedInputs = null;
  let queueTail = Promise.resolve();
  let timeoutId;

  async function applyChanges() {
    const state = store.getState();
    if (state.loadStatus !== 'loaded') {
      return;
    }
    const now = services.clock.getTimestamp();
    const values = selectValues(state);
    const inputs = { ...values, epochDay: toEpochDay(now), utcOffset: getUtcOffsetMinutes(now) };
    if (!shallow(inputs, appliedInputs)) {
      await onChange(values, now);
      appliedInputs = inputs;
    }
  }

  function enqueueCheck() {
    queueTail = queueTail.then(applyChanges).catch(() => {
      appliedInputs = null;
    });
  }

  function scheduleCheck() {
    clearTimeout(timeoutId);
    // Timers do not run in the background.
    if (services.appState.currentState === 'background') {
      enqueueCheck();
    } else {
      timeoutId = setTimeout(enqueueCheck, SYNC_DELAY_MS);
    }
  }

  function handleStoreChange({ records }, { records: previousRecords }) {
    const isProfileDeleted = records.profile === null && previousRecords.profile !== null;
    if (isProfileDeleted) {
      enqueueCheck();
    } else {
      scheduleCheck();
    }
  }

  scheduleCheck();
  const unsubscribeFromStore = store.subscribe(handleStoreChange);
  const unsubscribeFromClock = subscribeToClock(services, MS_PER_MINUTE, scheduleCheck);
  const appStateSubscription = services.appState.addEventListener('change', scheduleCheck);

  return () => {
    clearTimeout(timeoutId);
    unsubscribeFromStore();
    unsubscribeFromClock();
    appStateSubscription.remove();
  };
}
