import { weakMapMemoize } from 'reselect';

// Memoized by the identity of `logEntries`, so a timer tick does not scan the log again.

export const listSlips = weakMapMemoize(logEntries =>
  logEntries.filter(entry => entry.kind === 'slip'),
);

export const listSlipTimestamps = weakMapMemoize(logEntries =>
  listSlips(logEntries).map(slip => slip.at),
);
