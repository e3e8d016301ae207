import * as v from 'valibot';

const MAX_TIMESTAMP = Date.UTC(9999, 0, 1);
const MAX_UTC_OFFSET_MINUTES = 18 * 60;

export const MAX_INTENSITY = 10;

// Import the predicates through a namespace: Metro turns each use of a named import into a
// `require` call, which would double the time of validating a collection.

export const isId = value => typeof value === 'string' && value !== '';

export const isIdList = value => Array.isArray(value) && value.every(isId);

export const isCount = value => Number.isSafeInteger(value) && value >= 0;

export const isTimestamp = value => Number.isInteger(value) && value >= 0 && value <= MAX_TIMESTAMP;

/** A local date as 'YYYY-MM-DD'. */
export const isDate = value => typeof value === 'string' && v.ISO_DATE_REGEX.test(value);

export const isUtcOffset = value =>
  typeof value === 'number' && value >= -MAX_UTC_OFFSET_MINUTES && value <= MAX_UTC_OFFSET_MINUTES;

export const isPositiveNumber = value => Number.isFinite(value) && value > 0;

export const isIntensityOrNull = value =>
  value === null || (Number.isInteger(value) && value >= 0 && value <= MAX_INTENSITY);

/** `maxLength` is in code points, which need counting only if there are more code units. */
export const isText = (value, maxLength) =>
  typeof value === 'string' && (value.length <= maxLength || [...value].length <= maxLength);

export const IdSchema = v.custom(isId, 'Expected a non-empty string');

export const CountSchema = v.custom(isCount, 'Expected a non-negative integer');

export const TimestampSchema = v.custom(isTimestamp, 'Expected an integer from 0 to MAX_TIMESTAMP');

export const DateSchema = v.custom(isDate, 'Expected a date as YYYY-MM-DD');

export const PositiveNumberSchema = v.custom(isPositiveNumber, 'Expected a finite number above 0');

export const NonNegativeNumberSchema = v.pipe(v.number(), v.finite(), v.minValue(0));

export const CurrencySchema = v.pipe(v.string(), v.regex(/^[A-Z]{3}$/));
