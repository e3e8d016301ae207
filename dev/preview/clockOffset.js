const STORAGE_KEY = 'landfall.clockOffsetMs';

export function readClockOffset() {
  return Number(localStorage.getItem(STORAGE_KEY));
}

/** Saves how far `clock` is from the real time, so that it does not move back on a reload. */
export function saveClockOffset(clock) {
  localStorage.setItem(STORAGE_KEY, clock.getTimestamp() - Date.now());
}
