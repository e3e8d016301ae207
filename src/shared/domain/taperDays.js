import { weakMapMemoize } from 'reselect';

import { createRange } from '../utils/arrays';
import {
  addDays,
  convertDateToEpochDay,
  convertEpochDayToDate,
  countDaysBetween,
} from '../utils/calendar';
import { calculateMedian, roundUpToMultiple } from '../utils/numbers';
import { DOSE_INCREMENTS } from './profile/units';
import { clampToPlan, getActiveTaperPlan, getDayIndex } from './taper';

export const DOSE_FRACTION_DIGITS = 2;

const RECENT_DAY_COUNT = 3;

/** Rounds `dose` to the precision at which it is displayed and typed. */
export function roundDose(dose) {
  return Number(dose.toFixed(DOSE_FRACTION_DIGITS));
}

function createDay({ date, planned, actual = null }) {
  // One puff is a fraction of a ml too small to display, so it cannot exceed a limit by itself.
  const overLimit = actual !== null && roundDose(actual) > planned;
  return { date, planned, actual, overLimit };
}

/** Memoized, so logging a dose does not convert every date again. */
const listPlannedDays = weakMapMemoize(taperPlans =>
  taperPlans.flatMap(({ startDate, limits }, planIndex) => {
    const nextPlan = taperPlans[planIndex + 1];
    const dayCount = nextPlan ? countDaysBetween(startDate, nextPlan.startDate) : limits.length;
    const startEpochDay = convertDateToEpochDay(startDate);
    return createRange(dayCount).map(dayIndex => ({
      date: convertEpochDayToDate(startEpochDay + dayIndex),
      planned: limits[dayIndex] ?? 0,
    }));
  }),
);

/**
 * Returns `{ date, planned, actual, overLimit }` for every date from the start of the first plan to
 * the end of the last. `actual` is null on an unlogged date, and `planned` is 0 between two plans.
 */
export function listTaperDays({ taperPlans, taperDays }) {
  const actualsByDate = new Map(taperDays.map(({ date, actual }) => [date, actual]));
  return listPlannedDays(taperPlans).map(day =>
    createDay({ ...day, actual: actualsByDate.get(day.date) }),
  );
}

/** Returns the logged days of all `taperPlans` as items of `listTaperDays` with their plan's `unit`. */
export function listDoseTotals({ taperPlans, taperDays }) {
  return taperDays.flatMap(({ date, actual }) => {
    const plan = taperPlans.findLast(({ startDate }) => startDate <= date);
    if (plan === undefined) {
      return [];
    }
    const planned = plan.limits[getDayIndex(plan, date)] ?? 0;
    return [{ ...createDay({ date, planned, actual }), unit: plan.unit }];
  });
}

/** Returns the `taperDays` from the start of the first of `taperPlans`. */
export function listLoggedDays({ taperPlans: [firstPlan], taperDays }) {
  return firstPlan === undefined ? [] : taperDays.filter(day => day.date >= firstPlan.startDate);
}

/** Returns the items of `listTaperDays` before `today` that can be logged, newest first. */
export function listEarlierDays(days, today) {
  return days.filter(day => day.date < today && day.planned > 0).reverse();
}

/**
 * Returns `listEarlierDays` for a taper that has ended. An abandoned plan does not store when it
 * ended, so its days run to the last logged date.
 */
export function listEndedTaperDays({ taperPlans, taperDays }) {
  const plan = taperPlans.at(-1);
  const lastLoggedDate = clampToPlan(plan, taperDays.at(-1)?.date ?? plan.startDate);
  const endDate = plan.status === 'abandoned' ? addDays(lastLoggedDate, 1) : plan.endDate;
  return listEarlierDays(listTaperDays({ taperPlans, taperDays }), endDate);
}

/** Returns the item of `days` for the date before `today` if it has a limit but no dose, or null. */
export function findUnloggedYesterday(days, today) {
  const date = addDays(today, -1);
  return days.find(day => day.date === date && day.planned > 0 && day.actual === null) ?? null;
}

/** Splits `days` into arrays of consecutive items with the same limit. */
export function groupDaysByStep(days) {
  const startIndexes = createRange(days.length).filter(
    index => days[index].planned !== days[index - 1]?.planned,
  );
  return startIndexes.map((startIndex, stepIndex) =>
    days.slice(startIndex, startIndexes[stepIndex + 1]),
  );
}

/** Returns the highest limit or logged dose of `days`. */
export function getMaxDose(days) {
  return Math.max(...days.map(day => Math.max(day.planned, day.actual ?? 0)));
}

/**
 * Returns the item of `listTaperDays` that applies when the local date is `today`, which may be in
 * the future. Returns null if no plan is active on that date.
 */
export function getTaperDay(records, today) {
  const plan = getActiveTaperPlan(records);
  if (plan === null || today >= plan.endDate) {
    return null;
  }
  const date = clampToPlan(plan, today);
  return createDay({
    date,
    planned: plan.limits[getDayIndex(plan, date)],
    actual: records.taperDays.findLast(day => day.date === date)?.actual,
  });
}

/** Returns the last RECENT_DAY_COUNT logged `days` up to `today`. */
function listRecentDays(days, today) {
  // Today is incomplete, so it counts only once it is over the limit.
  const isCounted = ({ date, overLimit }) => date < today || (date === today && overLimit);
  return days.filter(day => day.actual !== null && isCounted(day)).slice(-RECENT_DAY_COUNT);
}

/** Returns the median of the last three logged `days`, rounded up like a limit, or 0 without any. */
export function calculateRecentDose({ plan, days }, today) {
  const doses = listRecentDays(days, today).map(day => roundDose(day.actual));
  return doses.length === 0
    ? 0
    : roundUpToMultiple(calculateMedian(doses), DOSE_INCREMENTS[plan.unit]);
}

/** True if the last three logged `days` from `firstDate` to `today` are over the limit. */
export function isRepeatedlyOverLimit(days, { firstDate, today }) {
  const overLimitDays = listRecentDays(days, today).filter(
    day => day.date >= firstDate && day.overLimit,
  );
  return overLimitDays.length === RECENT_DAY_COUNT;
}

/** True if the last three logged `days` since `plan` started or was edited are over the limit. */
export function shouldOfferHold({ plan, days }, today) {
  const firstDate = plan.lastEditDate === null ? plan.startDate : addDays(plan.lastEditDate, 1);
  return isRepeatedlyOverLimit(days, { firstDate, today });
}

/** `days` are items of `listTaperDays`. */
export function countTaperDays(days) {
  const loggedCount = days.filter(day => day.actual !== null).length;
  const overLimitCount = days.filter(day => day.overLimit).length;
  return { loggedCount, overLimitCount, unloggedCount: days.length - loggedCount };
}
