import { getStartOfDate, toLocalDate } from '../../utils/calendar';
import { calculateQuitProgress } from '../progress';
import { completeLastPlan, getTaperEndChanges, getTaperStartChanges } from '../taperCompletion';
import { createQuitAttempt, getMinimumQuitAt, getRelapseTimestamp } from './quitAttempts';

/**
 * Returns the record changes of onboarding. `price` is `{ packagePrice, packageSize }` and applies
 * from the start. When `method` is 'taper', `taper` is `{ endDate, stepDays }` and sets `quitAt`.
 */
export function getProfileCreationChanges(
  records,
  { price, taper, ...fields },
  { now, generateId },
) {
  const profile = {
    ...fields,
    id: generateId(),
    prices: [{ ...price, effectiveAt: 0 }],
    createdAt: now,
    maxCleanDays: 0,
    pinnedProtocolIds: [],
    reasons: [],
  };
  if (profile.method === 'cold') {
    return { profile };
  }
  return getTaperStartChanges({ ...records, profile }, { id: generateId(), ...taper }, now);
}

function getPriceChanges({ profile }, { currency, price, scope }, { now }) {
  const timestampsByScope = {
    today: getStartOfDate(toLocalDate(now)),
    latest: profile.prices.at(-1).effectiveAt,
    all: 0,
  };
  const effectiveAt = timestampsByScope[currency === profile.currency ? scope : 'all'];
  const earlierPrices = profile.prices.filter(other => other.effectiveAt < effectiveAt);
  const prices = [...earlierPrices, { ...price, effectiveAt }];
  return { profile: { ...profile, currency, prices } };
}

function getUsageChanges({ profile, taperPlans }, { currency, price, ...usage }, context) {
  const changes = { profile: { ...profile, ...usage } };
  if (usage.unit === profile.unit) {
    return changes;
  }
  // Earlier prices and the taper's limits are in the previous unit.
  const priceChanges = getPriceChanges(changes, { currency, price, scope: 'all' }, context);
  return getTaperEndChanges({ ...priceChanges, taperPlans });
}

/** Recounts the clean days from `quitAt`, and keeps the days credited before a backdated slip. */
function recalculateMaxCleanDays({ profile, logEntries }, quitAt, now) {
  const before = calculateQuitProgress({ profile, logEntries }, now);
  const after = calculateQuitProgress({ profile: { ...profile, quitAt }, logEntries }, now);
  return Math.min(after.daysOff, after.cleanDays + before.progressDays - before.cleanDays);
}

/** True if the last plan started in the current attempt, before the date of `now`. */
function hasEarlierTaperDays({ taperPlans, quitAttempts }, now) {
  const plan = taperPlans.at(-1);
  const firstDate = toLocalDate(getMinimumQuitAt(quitAttempts));
  return plan !== undefined && plan.startDate >= firstDate && plan.startDate < toLocalDate(now);
}

function getQuitDateChanges(records, { quitAt, taper }, { now, generateId }) {
  if (taper !== undefined) {
    const taperPlans = hasEarlierTaperDays(records, now)
      ? completeLastPlan(records.taperPlans, now)
      : records.taperPlans;
    return getTaperStartChanges({ ...records, taperPlans }, { id: generateId(), ...taper }, now);
  }
  const { profile, taperPlans } = getTaperEndChanges(records);
  const isCountdownEndedToday = now < profile.quitAt && toLocalDate(quitAt) === toLocalDate(now);
  return {
    profile: { ...profile, quitAt, maxCleanDays: recalculateMaxCleanDays(records, quitAt, now) },
    taperPlans,
    dayZeroPrompt: isCountdownEndedToday ? { quitAt, isDismissed: false } : null,
  };
}

function getAttemptStartChanges(records, { quitAt, taper }, { now, generateId }) {
  if (taper !== undefined) {
    return getTaperStartChanges(records, { id: generateId(), ...taper }, now);
  }
  const { profile, taperPlans } = getTaperEndChanges(records);
  return { profile: { ...profile, quitAt, maxCleanDays: 0 }, taperPlans };
}

/** Closes the attempt before applying `usage`, so that its savings use the previous product. */
function getNewAttemptChanges(records, { relapseDate, quitAt, taper, ...usage }, context) {
  const { now, generateId } = context;
  const endedAt = Math.min(getRelapseTimestamp(records, relapseDate, now), quitAt ?? now);
  const attempt = createQuitAttempt(records, { id: generateId(), endedAt }, now);
  const editedRecords = { ...records, ...getUsageChanges(records, usage, context) };
  return {
    ...getAttemptStartChanges(editedRecords, { quitAt, taper }, context),
    quitAttempts: [...records.quitAttempts, attempt],
  };
}

const CHANGE_GETTERS = {
  price: getPriceChanges,
  usage: getUsageChanges,
  quitDate: getQuitDateChanges,
  newAttempt: getNewAttemptChanges,
};

/**
 * Returns the record changes of an edit. `context` is `{ now, generateId }`. The fields by `kind`:
 * - 'price': `currency`, `price` and `scope`, which is 'today' to add a price from today, 'latest'
 *   to replace the last one, or 'all' to replace every price, as a new `currency` always does;
 * - 'usage': `nicotineType`, `unit`, `baselineDaily`, `puffsPerUnit`, and with a new `unit` also
 *   `currency` and `price`;
 * - 'quitDate', which moves Day 0 of the current attempt: `quitAt` or `taper: { endDate, stepDays }`;
 * - 'newAttempt', which closes the current attempt: `relapseDate` and the fields of 'usage' and
 *   'quitDate'.
 */
export function getProfileEditChanges(records, { kind, ...fields }, context) {
  return CHANGE_GETTERS[kind](records, fields, context);
}
