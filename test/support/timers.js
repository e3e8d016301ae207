import { act } from '@testing-library/react-native';

import { SYNC_DELAY_MS } from '../../src/services/store/subscribeToRecords';

/** Runs the timers due within `durationMs`, as time passing in the foreground does. */
export function advanceTimers(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Advances the timers until the widget and the reminders have received the latest records. */
export function waitForSync() {
  return advanceTimers(SYNC_DELAY_MS);
}
