import { createRange } from '../utils/arrays';
import { addDays, countDaysBetween } from '../utils/calendar';
import { roundUpToMultiple } from '../utils/numbers';
import { MAX_TAPER_DAYS, MIN_TAPER_DAYS } from './profile/quitMethods';
import { DOSE_INCREMENTS } from './profile/units';

/** Returns the `stepSize` that spreads `startDose` evenly over the steps of `durationDays`. */
function calculateStepSize({ startDose, durationDays, stepDays }) {
  return startDose / Math.ceil(durationDays / stepDays);
}

/** Returns the limits for day 0 to `durationDays` inclusive. Only the last one is 0. */
export function buildTaperLimits({
  startDose,
  durationDays,
  stepDays,
  doseIncrement,
  stepSize = calculateStepSize({ startDose, durationDays, stepDays }),
}) {
  if (stepDays < 1 || stepDays >= durationDays) {
    throw new RangeError(`stepDays must be from 1 to ${durationDays - 1}, received ${stepDays}`);
  }
  const limits = createRange(durationDays).map(dayIndex => {
    const dose = startDose - stepSize * Math.floor(dayIndex / stepDays);
    return Math.max(doseIncrement, roundUpToMultiple(dose, doseIncrement));
  });
  return [...limits, 0];
}

/** Returns the valid lengths of a schedule. Without `stepDays` the range is the widest. */
export function getDurationRange(stepDays = 1) {
  return { minimumDays: Math.max(MIN_TAPER_DAYS, stepDays + 1), maximumDays: MAX_TAPER_DAYS };
}

/** Returns `getDurationRange(stepDays)` as dates counted from `startDate`. */
export function getEndDateRange({ startDate, stepDays }) {
  const { minimumDays, maximumDays } = getDurationRange(stepDays);
  return {
    minimumDate: addDays(startDate, minimumDays),
    maximumDate: addDays(startDate, maximumDays),
  };
}

/** Returns the `{ stepSize, limits }` from `startDose` to 0. Throws if `durationDays` is invalid. */
export function buildTaperSchedule({ unit, ...parameters }) {
  const { durationDays, stepDays, stepSize = calculateStepSize(parameters) } = parameters;
  const { minimumDays, maximumDays } = getDurationRange(stepDays);
  if (durationDays < minimumDays || durationDays > maximumDays) {
    throw new RangeError(
      `durationDays must be from ${minimumDays} to ${maximumDays}, received ${durationDays}`,
    );
  }
  return {
    stepSize,
    limits: buildTaperLimits({ ...parameters, stepSize, doseIncrement: DOSE_INCREMENTS[unit] }),
  };
}

/** Returns the unit of a taper for `profile`. Device users taper in puffs. */
export function getTaperUnit(profile) {
  return profile.unit === 'device' ? 'puff' : profile.unit;
}

/** Returns the `{ unit, startDose, startDate }` of a first plan. */
export function getFirstPlanStart(profile, today) {
  const { baselineDaily, puffsPerUnit } = profile;
  const unit = getTaperUnit(profile);
  const amount = unit === profile.unit ? baselineDaily : baselineDaily * puffsPerUnit;
  return { unit, startDose: roundUpToMultiple(amount, DOSE_INCREMENTS[unit]), startDate: today };
}

export function createTaperPlan({ id, unit, startDose, startDate, endDate, stepDays }) {
  const durationDays = countDaysBetween(startDate, endDate);
  return {
    id,
    status: 'active',
    unit,
    startDate,
    endDate,
    stepDays,
    ...buildTaperSchedule({ unit, startDose, durationDays, stepDays }),
    lastEditDate: null,
    completedAt: null,
  };
}

/** Returns null unless the user is tapering. */
export function getActiveTaperPlan({ taperPlans }) {
  const plan = taperPlans.at(-1);
  return plan?.status === 'active' ? plan : null;
}

/** Returns the last plan and the completed plans of the same attempt and unit that it extends. */
export function listCurrentPlans({ taperPlans, quitAttempts }) {
  const taperEndedAt = taperPlans.at(-1)?.completedAt ?? Infinity;
  const previousAttemptEndedAt =
    quitAttempts.findLast(({ endedAt }) => endedAt < taperEndedAt)?.endedAt ?? 0;
  const isFromEarlierTaper = plan =>
    plan.status === 'abandoned' ||
    plan.unit !== taperPlans.at(-1).unit ||
    plan.completedAt <= previousAttemptEndedAt;
  return taperPlans.slice(taperPlans.slice(0, -1).findLastIndex(isFromEarlierTaper) + 1);
}

export function replaceLastPlan(taperPlans, plan) {
  return [...taperPlans.slice(0, -1), plan];
}

/** Travel west or a clock change can put `today` before `startDate`, which then applies instead. */
export function clampToPlan(plan, today) {
  return today < plan.startDate ? plan.startDate : today;
}

/** Returns the index in `plan.limits` that applies on `today`. */
export function getDayIndex(plan, today) {
  return countDaysBetween(plan.startDate, clampToPlan(plan, today));
}

/** Returns `{ date, limit }` for each decrease after `today`. The last one is the end date. */
export function listUpcomingSteps(plan, today) {
  const { limits, startDate } = plan;
  const todayIndex = getDayIndex(plan, today);
  return createRange(limits.length)
    .filter(index => index > todayIndex && limits[index] < limits[index - 1])
    .map(index => ({ date: addDays(startDate, index), limit: limits[index] }));
}
