const STORAGE_KEY = 'landfall.deviceState';
const DEFAULT_STATE = { isOnline: true, permissionStatus: 'undetermined' };

/** Returns the connection state and the notification permission, which survive a reload. */
export function readDeviceState() {
  return { ...DEFAULT_STATE, ...JSON.parse(localStorage.getItem(STORAGE_KEY)) };
}

export function updateDeviceState(changes) {
  localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...readDeviceState(), ...changes }));
}

export function resetDeviceState() {
  localStorage.removeItem(STORAGE_KEY);
}
