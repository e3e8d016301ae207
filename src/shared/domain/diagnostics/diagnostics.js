import { calculateMedian, FLOAT_TOLERANCE } from '../../utils/numbers';

export const CALIBRATION_RUN_COUNT = 7;
const MAX_BASELINE_RUN_COUNT = 30;
const RANGE_MAD_MULTIPLIER = 2;
// Without a minimum MAD, a consistent user's range is so narrow that ordinary days fall outside it.
const MIN_REACTION_MAD_FRACTION = 0.06;
const MIN_ACCURACY_MAD = 0.05;

export function findRunByDate(runs, date) {
  return runs.findLast(run => run.date === date);
}

/** Returns median ± 2 × the median absolute deviation (MAD), at least `getMinMad(median)`. */
function calculateRange(values, getMinMad) {
  const median = calculateMedian(values);
  const mad = calculateMedian(values.map(value => Math.abs(value - median)));
  const margin = RANGE_MAD_MULTIPLIER * Math.max(mad, getMinMad(median));
  return { minimum: Math.max(0, median - margin), maximum: median + margin };
}

function calculateRanges(baselineRuns) {
  const reactionTimes = baselineRuns.map(run => run.meanReactionMs);
  const accuracies = baselineRuns.map(run => run.accuracy);
  const accuracyRange = calculateRange(accuracies, () => MIN_ACCURACY_MAD);
  return {
    meanReactionMs: calculateRange(reactionTimes, median => median * MIN_REACTION_MAD_FRACTION),
    accuracy: { minimum: accuracyRange.minimum, maximum: Math.min(1, accuracyRange.maximum) },
  };
}

function compareWithRange(value, { minimum, maximum }) {
  if (value < minimum - FLOAT_TOLERANCE) {
    return 'below';
  }
  return value > maximum + FLOAT_TOLERANCE ? 'above' : 'inside';
}

/**
 * Returns the `countedRuns` that precede the counted run of `date`, or all of them if `date` has
 * none. A practice run therefore has the same baseline as the counted run of its date.
 */
export function listPreviousRuns(countedRuns, date) {
  const index = countedRuns.findLastIndex(run => run.date === date);
  return index === -1 ? countedRuns : countedRuns.slice(0, index);
}

/**
 * Compares `run` with the `countedRuns` that precede it. Returns:
 * - `verdict`: 'calibrating', 'inside' or 'outside';
 * - `calibrationCount`, the n of "Calibrating (n/7)";
 * - after calibration, `ranges` (`{ minimum, maximum }`) and `comparisons` ('below', 'inside' or 'above'),
 *   each keyed by `meanReactionMs` and `accuracy`.
 */
export function evaluateRun(run, countedRuns) {
  const previousRuns = listPreviousRuns(countedRuns, run.date);
  if (previousRuns.length < CALIBRATION_RUN_COUNT) {
    return { verdict: 'calibrating', calibrationCount: previousRuns.length + 1 };
  }

  const ranges = calculateRanges(previousRuns.slice(-MAX_BASELINE_RUN_COUNT));
  const comparisons = {
    meanReactionMs: compareWithRange(run.meanReactionMs, ranges.meanReactionMs),
    accuracy: compareWithRange(run.accuracy, ranges.accuracy),
  };
  const isInside = Object.values(comparisons).every(comparison => comparison === 'inside');
  return {
    verdict: isInside ? 'inside' : 'outside',
    calibrationCount: CALIBRATION_RUN_COUNT,
    ranges,
    comparisons,
  };
}
