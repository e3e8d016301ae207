import { addDays } from '../../utils/calendar';
import { UNITS_BY_NICOTINE_TYPE } from '../profile/units';
import { getActiveTaperPlan } from '../taper';

function isUnitOfProfile(unit, profile) {
  return UNITS_BY_NICOTINE_TYPE[profile.nicotineType].includes(unit);
}

function hasValidLimits({ limits }) {
  const isNonIncreasing = limits.slice(1).every((limit, index) => limit <= limits[index]);
  const isOnlyLastZero = limits.indexOf(0) === limits.length - 1;
  return isNonIncreasing && isOnlyLastZero;
}

function arePlansConsistent({ profile, taperPlans }) {
  const activePlan = getActiveTaperPlan({ taperPlans });
  return (
    taperPlans.every(hasValidLimits) &&
    taperPlans.slice(0, -1).every(plan => plan.status !== 'active') &&
    (activePlan === null ||
      (profile.method === 'taper' && isUnitOfProfile(activePlan.unit, profile)))
  );
}

/** DateSchema checks only the pattern, which '2027-02-31' and '0001-01-01' match. */
function isSupportedDate(date) {
  return Date.parse(date) >= 0 && addDays(date, 0) === date;
}

function listDates({ taperPlans, taperDays, diagnosticRuns }) {
  return [
    ...taperPlans.flatMap(plan => [plan.startDate, plan.endDate, plan.lastEditDate]),
    ...[...taperDays, ...diagnosticRuns].map(record => record.date),
  ].filter(date => date !== null);
}

/** Checks the invariants that the store's actions maintain and that no single schema enforces. */
export function areRecordsConsistent(records) {
  const { profile } = records;
  return (
    profile !== null &&
    isUnitOfProfile(profile.unit, profile) &&
    arePlansConsistent(records) &&
    listDates(records).every(isSupportedDate)
  );
}
