/** A clock that reads `startTimestamp` now and runs with the timers, whether real or Jest's. */
export function createFakeClock(startTimestamp) {
  let offsetMs = startTimestamp - Date.now();

  return {
    getTimestamp: () => Date.now() + offsetMs,
    getMonotonicTime: () => performance.now(),

    /** Moves the clock without running any timer, as time in the background does. */
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
  };
}
