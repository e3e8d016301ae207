import { addDays, countDaysBetween } from '../utils/calendar';
import { removeFloatError, roundUpToMultiple } from '../utils/numbers';
import { DOSE_INCREMENTS } from './profile/units';
import { buildTaperSchedule, clampToPlan, getDayIndex, getDurationRange } from './taper';

/** A low limit needs fractional steps to last its duration. Above this size, whole puffs suffice. */
const MAX_FRACTIONAL_PUFF_STEP = 3;

function getStepSizePrecision(stepSize, unit) {
  return unit === 'puff' && stepSize > MAX_FRACTIONAL_PUFF_STEP ? 1 : DOSE_INCREMENTS[unit] / 10;
}

/** Rounds the `stepSize` of a plan to the precision at which it is displayed, never to 0. */
export function roundStepSize({ stepSize, unit }) {
  const precision = getStepSizePrecision(stepSize, unit);
  return removeFloatError(Math.max(1, Math.round(stepSize / precision)) * precision);
}

/** Returns the `{ minimum, maximum }` step size that gives a valid duration from `today`. */
export function getStepSizeRange(plan, today) {
  const limit = plan.limits[getDayIndex(plan, today)];
  const { minimumDays, maximumDays } = getDurationRange(plan.stepDays);
  const minStepCount = Math.ceil(minimumDays / plan.stepDays);
  const maxStepCount = Math.floor(maximumDays / plan.stepDays);
  const minimum = limit / maxStepCount;
  // A step of this size would reach 0 in one step fewer than `minStepCount`.
  const exclusiveMaximum = limit / (minStepCount - 1);
  const maxPrecision = getStepSizePrecision(exclusiveMaximum, plan.unit);
  return {
    minimum: roundUpToMultiple(minimum, getStepSizePrecision(minimum, plan.unit)),
    maximum: removeFloatError(roundUpToMultiple(exclusiveMaximum, maxPrecision) - maxPrecision),
  };
}

/** Returns the `{ stepSize, limits }` from `today` on. */
function buildEditedSchedule(plan, edit, today) {
  const { unit, stepDays } = plan;
  const remainingLimits = plan.limits.slice(getDayIndex(plan, today));
  const startDose = remainingLimits[0];

  if (edit.kind === 'hold') {
    const heldLimits = new Array(stepDays).fill(startDose);
    return { stepSize: plan.stepSize, limits: [...heldLimits, ...remainingLimits] };
  }
  if (edit.kind === 'stepSize') {
    const durationDays = roundUpToMultiple(startDose / edit.stepSize, 1) * stepDays;
    return buildTaperSchedule({ unit, startDose, durationDays, stepDays, stepSize: edit.stepSize });
  }
  const durationDays = countDaysBetween(clampToPlan(plan, today), edit.endDate);
  return buildTaperSchedule({ unit, startDose, durationDays, stepDays });
}

/**
 * Returns `plan` rescheduled from the limit of `today`, with earlier limits unchanged. `edit` is
 * `{ kind: 'endDate', endDate }`, `{ kind: 'stepSize', stepSize }` or `{ kind: 'hold' }`.
 */
export function applyTaperPlanEdit(plan, edit, today) {
  const schedule = buildEditedSchedule(plan, edit, today);
  const limits = [...plan.limits.slice(0, getDayIndex(plan, today)), ...schedule.limits];
  return {
    ...plan,
    endDate: addDays(plan.startDate, limits.length - 1),
    stepSize: schedule.stepSize,
    limits,
    lastEditDate: clampToPlan(plan, today),
  };
}
