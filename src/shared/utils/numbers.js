import { sumBy } from './arrays';

/** Larger than floating-point error and smaller than any difference that a user can enter. */
export const FLOAT_TOLERANCE = 1e-9;

export function clampNumber(value, minimum, maximum) {
  return Math.min(maximum, Math.max(minimum, value));
}

export function calculateMean(values) {
  return sumBy(values, value => value) / values.length;
}

export function calculateMedian(values) {
  const sortedValues = [...values].sort((first, second) => first - second);
  const middleIndex = (sortedValues.length - 1) / 2;
  return (sortedValues[Math.floor(middleIndex)] + sortedValues[Math.ceil(middleIndex)]) / 2;
}

/** Rounds to 6 decimals, so that 0.1 + 0.2 equals 0.3. */
export function removeFloatError(value) {
  return Math.round(value * 1e6) / 1e6;
}

export function roundUpToMultiple(value, multiple) {
  return removeFloatError(Math.ceil(value / multiple - FLOAT_TOLERANCE) * multiple);
}

export function interpolateNumber(start, end, fraction) {
  return start + (end - start) * fraction;
}
