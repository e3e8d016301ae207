import { getStartOfDate, toLocalDate } from './calendar';
import { calculateQuitProgress } from './progress';
import { createQuitAttempt } from './quitAttempts';
import { getTaperEndChanges, getTaperStartChanges } from './taperCompletion';

function getPriceChanges({ profile }, { currency, price, isCorrection }, { now }) {
  if (isCorrection || currency !== profile.currency) {
    return { profile: { ...profile, currency, prices: [{ ...price, effectiveAt: 0 }] } };
  }
  const effectiveAt = getStartOfDate(toLocalDate(now));
  const earlierPrices = profile.prices.filter(other => other.effectiveAt < effectiveAt);
  return { profile: { ...profile, prices: [...earlierPrices, { ...price, effectiveAt }] } };
}

function getUsageChanges({ profile, taperPlans }, { currency, price, ...usage }, context) {
  const changes = { profile: { ...profile, ...usage } };
  if (usage.unit === profile.unit) {
    return changes;
  }
  // Earlier prices and the taper's limits are in the previous unit.
  const priceChanges = getPriceChanges(changes, { currency, price, isCorrection: true }, context);
  return getTaperEndChanges({ ...priceChanges, taperPlans });
}

/** Recounts the clean days from `quitAt`, and keeps the days credited before a backdated slip. */
function recalculateMaxCleanDays({ profile, logEntries }, quitAt, now) {
  const before = calculateQuitProgress({ profile, logEntries }, now);
  const after = calculateQuitProgress({ profile: { ...profile, quitAt }, logEntries }, now);
  return Math.min(after.daysOff, after.cleanDays + before.progressDays - before.cleanDays);
}

function getQuitDateChanges(records, { quitAt, taper }, { now, generateId }) {
  if (taper !== undefined) {
    return getTaperStartChanges(records, { id: generateId(), ...taper }, now);
  }
  const { profile, taperPlans } = getTaperEndChanges(records);
  const isCountdownEndedToday = now < profile.quitAt && toLocalDate(quitAt) === toLocalDate(now);
  return {
    profile: { ...profile, quitAt, maxCleanDays: recalculateMaxCleanDays(records, quitAt, now) },
    taperPlans,
    landing: isCountdownEndedToday ? { quitAt, isDismissed: false } : null,
  };
}

function getNewAttemptChanges(records, { quitAt, taper }, { now, generateId }) {
  const endedAt = Math.min(now, quitAt ?? now);
  const attempt = createQuitAttempt(records, { id: generateId(), endedAt }, now);
  const quitAttempts = [...records.quitAttempts, attempt];
  if (taper !== undefined) {
    return { ...getTaperStartChanges(records, { id: generateId(), ...taper }, now), quitAttempts };
  }
  const { profile, taperPlans } = getTaperEndChanges(records);
  return { profile: { ...profile, quitAt, maxCleanDays: 0 }, taperPlans, quitAttempts };
}

const CHANGE_GETTERS = {
  price: getPriceChanges,
  usage: getUsageChanges,
  quitDate: getQuitDateChanges,
  newAttempt: getNewAttemptChanges,
};

/**
 * Returns the record changes of an edit. `context` is `{ now, generateId }`. The fields by `kind`:
 * - 'price': `currency`, `price`, and `isCorrection` to apply it from the start instead of today;
 * - 'usage': `nicotineType`, `unit`, `baselineDaily`, `puffsPerUnit`, and with a new `unit` also
 *   `currency` and `price`;
 * - 'quitDate', which moves Day 0 of the current attempt: `quitAt` or `taper: { endDate, stepDays }`;
 * - 'newAttempt', which closes the current attempt: the fields of 'quitDate'.
 */
export function getProfileEditChanges(records, { kind, ...fields }, context) {
  return CHANGE_GETTERS[kind](records, fields, context);
}
