import * as v from 'valibot';

import { getMaximumPrice } from '../../../shared/content/currencies';
import { UNIT_NAMES } from '../../../shared/content/unitNames';
import { DEFAULT_PUFFS_PER_UNIT, NICOTINE_TYPES } from '../../../shared/domain/profile/units';
import { createNumberInputSchema } from '../../../shared/format/inputSchemas';
import {
  addDays,
  DAYS_PER_YEAR,
  getStartOfDate,
  toLocalDate,
  toTimestamp,
} from '../../../shared/utils/calendar';
import { AMOUNT_INPUTS, PRICE_INPUTS, PUFF_CONVERSION_INPUTS } from './unitInputs';

// Each schema takes all form values, validates one field group and outputs that group's profile
// fields. `v.intersect` combines them for a form with several groups.

const MIN_AMOUNT = 0.1;

export const EARLIEST_QUIT_DATE = '2000-01-01';

/** The fields at which `createQuitDateSchema` reports errors. */
export const QUIT_DATE_ERROR_NAMES = ['pastTime', 'futureDate'];

/** Returns a schema that outputs `value`, for what the form does not ask in its current state. */
function createConstantSchema(value) {
  return v.pipe(
    v.unknown(),
    v.transform(() => value),
  );
}

/** Outputs `{ nicotineType }`. */
export const NicotineTypeSchema = v.object({
  nicotineType: v.picklist(NICOTINE_TYPES, 'Choose the one you use most.'),
});

function createPuffsPerUnitSchema(unit) {
  if (!(unit in PUFF_CONVERSION_INPUTS)) {
    return createConstantSchema(DEFAULT_PUFFS_PER_UNIT[unit] ?? null);
  }
  return createNumberInputSchema({
    emptyMessage: `Enter a number of puffs. ${DEFAULT_PUFFS_PER_UNIT[unit]} is typical.`,
    minimum: 1,
    maximum: PUFF_CONVERSION_INPUTS[unit].maximum,
    isInteger: true,
  });
}

/** Outputs `{ unit, baselineDaily, puffsPerUnit }`. */
export const AmountSchema = v.lazy(({ unit }) => {
  const { period, maximum } = AMOUNT_INPUTS[unit];
  return v.pipe(
    v.object({
      amount: createNumberInputSchema({
        emptyMessage: `Enter how many ${UNIT_NAMES[unit].plural} you use in a ${period.name}.`,
        minimum: MIN_AMOUNT,
        maximum,
      }),
      puffsPerUnit: createPuffsPerUnitSchema(unit),
    }),
    v.transform(({ amount, puffsPerUnit }) => ({
      unit,
      baselineDaily: amount / period.dayCount,
      puffsPerUnit,
    })),
  );
});

function createPackageSizeSchema(unit) {
  const { packageName, maximumSize } = PRICE_INPUTS[unit];
  return createNumberInputSchema({
    emptyMessage: `Enter the size of the ${packageName}.`,
    minimum: 1,
    maximum: maximumSize,
    isInteger: unit !== 'ml',
  });
}

/** Outputs `{ currency, price: { packagePrice, packageSize } }`. */
export const PriceSchema = v.lazy(({ unit, priceBasis, currency }) =>
  v.pipe(
    v.object({
      packagePrice: createNumberInputSchema({
        emptyMessage: 'Enter what you pay.',
        minimum: 0,
        maximum: getMaximumPrice(currency),
      }),
      packageSize:
        priceBasis === 'single' ? createConstantSchema(1) : createPackageSizeSchema(unit),
    }),
    v.transform(price => ({ currency, price })),
  ),
);

export function getFutureQuitDateRange(today) {
  return { minimumDate: addDays(today, 1), maximumDate: addDays(today, DAYS_PER_YEAR) };
}

function createFutureQuitSchema(today) {
  const { minimumDate, maximumDate } = getFutureQuitDateRange(today);
  const message = 'Choose a day from tomorrow to a year ahead.';
  return v.pipe(
    v.object({
      futureDate: v.pipe(
        v.string(),
        v.minValue(minimumDate, message),
        v.maxValue(maximumDate, message),
      ),
    }),
    v.transform(({ futureDate }) => ({ quitAt: getStartOfDate(futureDate) })),
  );
}

function createPastQuitSchema(now) {
  return v.pipe(
    v.object({ pastDate: v.string(), pastTime: v.string() }),
    v.transform(({ pastDate, pastTime }) => ({ quitAt: toTimestamp(pastDate, pastTime) })),
    v.forward(
      v.check(({ quitAt }) => quitAt <= now, 'That time hasn’t come yet.'),
      ['pastTime'],
    ),
  );
}

/** Outputs `{ quitAt }`. It reads `clock` on each validation, so "now" is the time of submission. */
export function createQuitDateSchema(clock) {
  return v.lazy(({ quitTiming }) => {
    const now = clock.getTimestamp();
    if (quitTiming === 'past') {
      return createPastQuitSchema(now);
    }
    if (quitTiming === 'future') {
      return createFutureQuitSchema(toLocalDate(now));
    }
    return createConstantSchema({ quitAt: now });
  });
}
