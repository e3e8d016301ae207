const STORAGE_KEY = 'landfall.deviceState';
const DEFAULT_STATE = { clockOffsetMs: 0, isOnline: true, permissionStatus: 'undetermined' };

/** Returns the state of the simulated phone that survives a reload. */
export function readDeviceState() {
  return { ...DEFAULT_STATE, ...JSON.parse(localStorage.getItem(STORAGE_KEY)) };
}

export function updateDeviceState(changes) {
  localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...readDeviceState(), ...changes }));
}

export function resetDeviceState() {
  localStorage.removeItem(STORAGE_KEY);
}

/** Saves how far `clock` is from the real time, so that it does not move back on a reload. */
export function saveClockOffset(clock) {
  updateDeviceState({ clockOffsetMs: clock.getTimestamp() - Date.now() });
}
