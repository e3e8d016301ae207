import {
  DEFAULT_PUFFS_PER_UNIT,
  UNITS_BY_NICOTINE_TYPE,
} from '../../../shared/domain/profile/units';
import { getPriceAt } from '../../../shared/domain/savings';
import { addDays, toLocalDate, toLocalTime } from '../../../shared/utils/calendar';
import { AMOUNT_INPUTS, PRICE_INPUTS } from './unitInputs';

/** Returns the initial values of the fields whose meaning depends on `unit`. */
function getUnitDefaults(unit) {
  return {
    amount: '',
    puffsPerUnit: String(DEFAULT_PUFFS_PER_UNIT[unit] ?? ''),
    priceBasis: PRICE_INPUTS[unit].priceBases[0],
    packagePrice: '',
    packageSize: String(PRICE_INPUTS[unit].defaultSize),
  };
}

/** Returns the values of a blank form. The fields of a unit exist once `changeUnit` selects it. */
export function createBlankFormValues({ currency, now }) {
  const today = toLocalDate(now);
  return {
    nicotineType: null,
    unit: null,
    unitDrafts: [],
    currency,
    quitTiming: 'now',
    pastDate: addDays(today, -1),
    pastTime: toLocalTime(now),
    futureDate: addDays(today, 1),
  };
}

/** Writes "12.5" as "12.50", as on a price tag. */
function padSingleDecimal(priceText) {
  return /[.,]\d$/.test(priceText) ? `${priceText}0` : priceText;
}

/** Returns the values of the type, amount and price fields for `profile` at `now`. */
export function createUsageFormValues(profile, now, { formatInputNumber }) {
  const { nicotineType, unit, currency, baselineDaily, puffsPerUnit } = profile;
  const { packagePrice, packageSize } = getPriceAt(profile, now);
  const { priceBases, defaultSize } = PRICE_INPUTS[unit];
  const isPricedPerUnit = packageSize === 1 && priceBases.includes('single');
  return {
    nicotineType,
    unit,
    unitDrafts: [],
    currency,
    amount: formatInputNumber(baselineDaily * AMOUNT_INPUTS[unit].period.dayCount),
    puffsPerUnit: String(puffsPerUnit ?? ''),
    priceBasis: isPricedPerUnit ? 'single' : 'package',
    packagePrice: padSingleDecimal(formatInputNumber(packagePrice)),
    packageSize: formatInputNumber(isPricedPerUnit ? defaultSize : packageSize),
  };
}

/** Returns the values of the quit date fields that show `quitAt`. */
export function createQuitDateFormValues(quitAt, now) {
  return quitAt > now
    ? { quitTiming: 'future', futureDate: toLocalDate(quitAt) }
    : { quitTiming: 'past', pastDate: toLocalDate(quitAt), pastTime: toLocalTime(quitAt) };
}

/** Returns the input for each unit selected so far, with the current unit last. */
function listUnitDrafts(values) {
  const { unit, amount, puffsPerUnit, priceBasis, packagePrice, packageSize } = values;
  if (unit === null) {
    return [];
  }
  return [
    ...values.unitDrafts.filter(draft => draft.unit !== unit),
    { unit, amount, puffsPerUnit, priceBasis, packagePrice, packageSize },
  ];
}

/**
 * Returns `values` with `unit` selected. Each unit has its own amount and price, so a number typed
 * for one is never read as another, and is restored when its unit is selected again.
 */
export function changeUnit(values, unit) {
  const unitDrafts = listUnitDrafts(values);
  const unitValues = unitDrafts.find(draft => draft.unit === unit) ?? getUnitDefaults(unit);
  return { ...values, ...unitValues, unit, unitDrafts };
}

/** Returns `values` with `nicotineType` and its most recently used unit selected. */
export function changeNicotineType(values, nicotineType) {
  const units = UNITS_BY_NICOTINE_TYPE[nicotineType];
  const latestDraft = listUnitDrafts(values).findLast(draft => units.includes(draft.unit));
  return { ...changeUnit(values, latestDraft?.unit ?? units[0]), nicotineType };
}

/** Replaces all values of `form` and clears its errors, which described the previous values. */
export function replaceFormValues(form, values) {
  form.reset(values, { keepDefaultValues: true, keepFieldsRef: true });
}
