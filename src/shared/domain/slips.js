import { weakMapMemoize } from 'reselect';

// Memoized by the identity of `logEntries`, so a timer tick does not scan the log again.

export const getSlips = weakMapMemoize(logEntries =>
  logEntries.filter(entry => entry.kind === 'slip'),
);

export const getSlipTimestamps = weakMapMemoize(logEntries =>
  getSlips(logEntries).map(slip => slip.at),
);
