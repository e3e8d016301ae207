import * as v from 'valibot';

const MAX_TIMESTAMP = Date.UTC(9999, 0, 1);
const MAX_UTC_OFFSET_MINUTES = 18 * 60;

export const IdSchema = v.pipe(v.string(), v.nonEmpty());

export const CountSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

export const TimestampSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(0),
  v.maxValue(MAX_TIMESTAMP),
);

/** A local date as 'YYYY-MM-DD'. */
export const DateSchema = v.pipe(v.string(), v.isoDate());

export const UtcOffsetSchema = v.pipe(
  v.number(),
  v.minValue(-MAX_UTC_OFFSET_MINUTES),
  v.maxValue(MAX_UTC_OFFSET_MINUTES),
);

export const NonNegativeNumberSchema = v.pipe(v.number(), v.finite(), v.minValue(0));

export const PositiveNumberSchema = v.pipe(v.number(), v.finite(), v.gtValue(0));

export const CurrencySchema = v.pipe(v.string(), v.regex(/^[A-Z]{3}$/));

export const MAX_INTENSITY = 10;

export const IntensitySchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(0),
  v.maxValue(MAX_INTENSITY),
);
