import { toLocalDate } from '../../src/shared/utils/calendar';
import { getTimestampDaysAgo, NOW } from './time';

export function buildDiagnosticRun({ completedAt = NOW, ...overrides } = {}) {
  return {
    id: crypto.randomUUID(),
    completedAt,
    date: toLocalDate(completedAt),
    meanReactionMs: 300,
    accuracy: 1,
    ...overrides,
  };
}

/** Returns one run a day for each of `reactionTimes`, oldest first and ending yesterday. */
export function buildDiagnosticHistory(reactionTimes, overrides) {
  return reactionTimes.map((meanReactionMs, index) =>
    buildDiagnosticRun({
      completedAt: getTimestampDaysAgo(reactionTimes.length - index),
      meanReactionMs,
      ...overrides,
    }),
  );
}
