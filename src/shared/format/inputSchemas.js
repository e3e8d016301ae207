import * as v from 'valibot';

import { isAmbiguousDecimal, parseDecimal } from './parseDecimal';

function describeInvalidNumber({ input }) {
  if (isAmbiguousDecimal(input)) {
    return `“${input}” can be read two ways. Leave out the thousands separator, or use up to two decimals.`;
  }
  return /^\D*[-−–]\D*\d/.test(input) ? 'This can’t be negative.' : 'Use digits, like 12 or 6.50.';
}

/**
 * Returns a schema that turns typed text into a number from `minimum` to `maximum`. Its messages
 * are shown at the field; `emptyMessage` says what to enter.
 */
export function createNumberInputSchema({ emptyMessage, minimum, maximum, isInteger = false }) {
  return v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty(emptyMessage),
    v.check(text => parseDecimal(text) !== null, describeInvalidNumber),
    v.transform(parseDecimal),
    v.minValue(minimum, `Enter at least ${minimum}.`),
    v.maxValue(maximum, `That looks too high. Enter ${maximum} or less.`),
    v.check(value => !isInteger || Number.isInteger(value), 'Enter a whole number.'),
  );
}

export function countCodePoints(text) {
  return Array.from(text).length;
}

/**
 * Returns a schema for trimmed text of at most `maxLength` code points. The text is required when
 * `emptyMessage` is given.
 */
export function createTextInputSchema({ maxLength, emptyMessage }) {
  return v.pipe(
    v.string(),
    v.trim(),
    v.check(text => emptyMessage === undefined || text !== '', emptyMessage),
    v.maxCodePoints(
      maxLength,
      ({ input }) =>
        `Keep it to ${maxLength} characters. This is ${countCodePoints(input) - maxLength} over.`,
    ),
  );
}
