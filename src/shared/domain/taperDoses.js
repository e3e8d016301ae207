import { countDaysBetween, toLocalDate } from '../utils/calendar';
import { removeFloatError } from '../utils/numbers';
import { DOSE_INCREMENTS } from './profile/units';
import { clampToPlan, getActiveTaperPlan } from './taper';

// Enough to restore the time of the last dose after several accidental taps are undone.
const MAX_RECENT_DOSE_COUNT = 10;

const PUFF_TAP_AMOUNTS = [
  { minimumLimit: 100, amount: 10 },
  { minimumLimit: 30, amount: 5 },
  { minimumLimit: 0, amount: 1 },
];

/** Returns the amount that one tap on + or − logs on a day with `limit`. */
export function getTapAmount({ unit, limit }) {
  if (unit !== 'puff') {
    return DOSE_INCREMENTS[unit];
  }
  return PUFF_TAP_AMOUNTS.find(({ minimumLimit }) => limit >= minimumLimit).amount;
}

function getStoredDay(taperDays, date) {
  return (
    taperDays.findLast(day => day.date === date) ?? { date, actual: 0, recentDoseTimestamps: [] }
  );
}

function upsertDay(taperDays, day) {
  return [
    ...taperDays.filter(({ date }) => date < day.date),
    day,
    ...taperDays.filter(({ date }) => date > day.date),
  ];
}

/**
 * Returns the record changes that add `amount` to today's dose, or null without an active plan. A
 * negative `amount` undoes the latest dose.
 */
export function getDoseChanges(records, amount, now) {
  const plan = getActiveTaperPlan(records);
  if (plan === null) {
    return null;
  }
  const date = clampToPlan(plan, toLocalDate(now));
  const { actual, recentDoseTimestamps } = getStoredDay(records.taperDays, date);
  return {
    taperDays: upsertDay(records.taperDays, {
      date,
      actual: Math.max(0, removeFloatError(actual + amount)),
      recentDoseTimestamps:
        amount > 0
          ? [...recentDoseTimestamps, now].slice(-MAX_RECENT_DOSE_COUNT)
          : recentDoseTimestamps.slice(0, -1),
    }),
  };
}

/** Returns `taperDays` with the total of `date` set to `actual`, or unlogged if `actual` is null. */
export function setDayTotal(taperDays, { date, actual }) {
  if (actual === null) {
    return taperDays.filter(day => day.date !== date);
  }
  const day = getStoredDay(taperDays, date);
  // A higher total includes doses at unknown times.
  const areTimestampsValid = actual > 0 && actual <= day.actual;
  return upsertDay(taperDays, {
    date,
    actual,
    recentDoseTimestamps: areTimestampsValid ? day.recentDoseTimestamps : [],
  });
}

/**
 * Returns null if no dose is logged or the time of the latest one is unknown, as it is when a date
 * between that dose and `today` is unlogged.
 */
export function getLastDoseTimestamp(taperDays, today) {
  const doseDay = taperDays.findLast(day => day.actual > 0);
  if (doseDay === undefined) {
    return null;
  }
  const loggedCount = taperDays.filter(({ date }) => date >= doseDay.date && date < today).length;
  const hasUnloggedDate = loggedCount < countDaysBetween(doseDay.date, today);
  return hasUnloggedDate ? null : (doseDay.recentDoseTimestamps.at(-1) ?? null);
}
