export const systemClock = {
  getTimestamp: () => Date.now(),
  /** Milliseconds from an arbitrary origin; unaffected by changes of the device's date and time. */
  getMonotonicTime: () => performance.now(),
};
