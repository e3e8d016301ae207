import { getStartOfDate, toLocalDate } from '../utils/calendar';
import {
  clampToPlan,
  createTaperPlan,
  getActiveTaperPlan,
  getDayIndex,
  getFirstPlanStart,
  replaceLastPlan,
} from './taper';

/** Returns the plan whose completion set the current `quitAt`, or null. */
export function getCompletedTaperPlan({ profile, taperPlans }) {
  const plan = taperPlans.at(-1);
  return profile.method === 'taper' && plan?.completedAt === profile.quitAt ? plan : null;
}

/** Keeps `quitAt` at the start of `endDate` in the current time zone, and completes the plan then. */
function reconcileActivePlan(records, now) {
  const plan = getActiveTaperPlan(records);
  if (plan === null) {
    return records;
  }
  const quitAt = getStartOfDate(plan.endDate);
  const profile = { ...records.profile, quitAt };
  if (now >= quitAt) {
    const completedPlan = { ...plan, status: 'completed', completedAt: quitAt };
    return { ...records, profile, taperPlans: replaceLastPlan(records.taperPlans, completedPlan) };
  }
  return quitAt === records.profile.quitAt ? records : { ...records, profile };
}

/** Resumes a plan that was completed by a clock that has since been set back. */
function reconcileCompletedPlan(records, now) {
  const plan = getCompletedTaperPlan(records);
  if (plan === null || now >= plan.completedAt) {
    return records;
  }
  const activePlan = { ...plan, status: 'active', completedAt: null };
  return {
    ...records,
    profile: { ...records.profile, maxCleanDays: 0 },
    taperPlans: replaceLastPlan(records.taperPlans, activePlan),
  };
}

export function reconcileTaper(records, now) {
  return reconcileActivePlan(reconcileCompletedPlan(records, now), now);
}

/** Returns the record changes that make `plan` active and move Day 0 to its end date. */
function getPlanStartChanges({ profile, taperPlans }, plan) {
  return {
    profile: { ...profile, quitAt: getStartOfDate(plan.endDate), maxCleanDays: 0 },
    taperPlans: [...taperPlans, plan],
  };
}

/** Returns the record changes that start a taper from `profile.baselineDaily` today. */
export function getTaperStartChanges(records, { id, endDate, stepDays }, now) {
  const { taperDays } = records;
  // Only the last plan may be active.
  const { profile, taperPlans } = getTaperEndChanges(records);
  const start = getFirstPlanStart(profile, toLocalDate(now));
  const plan = createTaperPlan({ id, ...start, endDate, stepDays });
  const isUnitUnchanged = taperPlans.at(-1)?.unit === plan.unit;
  return {
    ...getPlanStartChanges({ profile: { ...profile, method: 'taper' }, taperPlans }, plan),
    // A day stores no unit, so today's dose of the previous plan would be read in `plan.unit`.
    taperDays: isUnitUnchanged ? taperDays : taperDays.filter(day => day.date < plan.startDate),
  };
}

/** Only a completed plan keeps its days in the chart and the savings once another plan follows it. */
export function completeLastPlan(taperPlans, now) {
  const plan = taperPlans.at(-1);
  return replaceLastPlan(taperPlans, {
    ...plan,
    status: 'completed',
    completedAt: plan.completedAt ?? now,
  });
}

/** Returns the plan that a new one would follow, or null. */
export function getExtendablePlan(records) {
  return getActiveTaperPlan(records) ?? getCompletedTaperPlan(records);
}

/** Returns the `{ unit, startDose, startDate }` that continue `plan` from its latest limit above 0. */
export function getNextPlanStart(plan, today) {
  const { status, unit, limits, endDate } = plan;
  if (status === 'active' && today < endDate) {
    const startDose = limits[getDayIndex(plan, today)];
    return { unit, startDose, startDate: clampToPlan(plan, today) };
  }
  // After travel west, `today` can still be the last date of the completed plan.
  return { unit, startDose: limits.at(-2), startDate: today < endDate ? endDate : today };
}

/**
 * Returns the record changes that start a plan after `getExtendablePlan`, or null without one.
 * `fields` is `{ id, endDate, stepDays }`, with an optional `startDose`.
 */
export function getExtensionChanges(records, fields, now) {
  const previousPlan = getExtendablePlan(records);
  if (previousPlan === null) {
    return null;
  }
  const plan = createTaperPlan({ ...getNextPlanStart(previousPlan, toLocalDate(now)), ...fields });
  const taperPlans = completeLastPlan(records.taperPlans, now);
  return getPlanStartChanges({ ...records, taperPlans }, plan);
}

/** Returns the record changes that switch to cold turkey. They leave `quitAt` unchanged. */
export function getTaperEndChanges({ profile, taperPlans }) {
  const plan = getActiveTaperPlan({ taperPlans });
  return {
    profile: { ...profile, method: 'cold' },
    taperPlans:
      plan === null ? taperPlans : replaceLastPlan(taperPlans, { ...plan, status: 'abandoned' }),
  };
}

/** Returns the record changes for "Start Day 0 now", or null without an active plan. */
export function getEarlyQuitChanges(records, now) {
  if (getActiveTaperPlan(records) === null) {
    return null;
  }
  const { profile, taperPlans } = getTaperEndChanges(records);
  return {
    profile: { ...profile, quitAt: now },
    taperPlans,
    dayZeroPrompt: { quitAt: now, isDismissed: false },
  };
}
