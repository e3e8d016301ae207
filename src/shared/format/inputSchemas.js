import * as v from 'valibot';

import { countCodePoints } from '../domain/beacon/signalRules.mjs';
import { createNumberFormatters } from './numberFormatters';
import { AMBIGUOUS_NUMBER, normalizeNumberText, parseDecimal } from './parseDecimal';

function formatInputNumber(value, languageTag) {
  return createNumberFormatters({ languageTag }).formatInputNumber(value);
}

function formatRequirement({ requirement, lang }) {
  return formatInputNumber(requirement, lang);
}

function describeInvalidNumber({ input: text, lang }, isInteger) {
  const numberText = normalizeNumberText(text);
  if (AMBIGUOUS_NUMBER.test(numberText)) {
    const integerText = numberText.replace(/[.,]/, '');
    const decimalText = formatInputNumber(Number(numberText.replace(',', '.')), lang);
    return isInteger
      ? `Leave out the separator, like ${integerText}.`
      : `“${text}” can be read two ways. Enter ${integerText} or ${decimalText} instead.`;
  }
  if (/^\D*[-−–]\D*\d/.test(text)) {
    return 'This can’t be negative.';
  }
  return 'Use digits, like 12.';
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
    v.check(
      text => parseDecimal(text) !== null,
      issue => describeInvalidNumber(issue, isInteger),
    ),
    v.transform(parseDecimal),
    v.minValue(minimum, issue => `Enter at least ${formatRequirement(issue)}.`),
    v.maxValue(maximum, issue => `That looks too high. Enter ${formatRequirement(issue)} or less.`),
    v.check(value => !isInteger || Number.isInteger(value), 'Enter a whole number.'),
  );
}

/**
 * Returns a schema for trimmed text of at most `maxLength` code points. The text is required when
 * `emptyMessage` is given. `isSingleLine` replaces each run of whitespace with one space.
 */
export function createTextInputSchema({ maxLength, emptyMessage, isSingleLine = false }) {
  return v.pipe(
    v.string(),
    v.trim(),
    v.transform(text => (isSingleLine ? text.replace(/\s+/g, ' ') : text)),
    v.check(text => emptyMessage === undefined || text !== '', emptyMessage),
    v.maxCodePoints(
      maxLength,
      ({ input }) =>
        `Keep it to ${maxLength} characters. This is ${countCodePoints(input) - maxLength} over.`,
    ),
  );
}
