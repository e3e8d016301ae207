/** A session starts between clock ticks, so this interval bounds how late a cue can be. */
export const TICK_INTERVAL_MS = 200;
