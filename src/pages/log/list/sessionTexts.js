// A listed session has no slip entry: it precedes Day 0, when use is not a slip.
export const OUTCOME_LABELS = { passed: 'It passed', slipped: 'You used' };

export function describeSession({ outcome, before, after }) {
  const outcomeLabel = OUTCOME_LABELS[outcome];
  if (before === null || after === null) {
    return outcomeLabel;
  }
  const changeText = before === after ? `steady at ${after}` : `from ${before} to ${after}`;
  return `${outcomeLabel}, ${changeText}`;
}
