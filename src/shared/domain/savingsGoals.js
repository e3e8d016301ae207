import { sumBy } from '../utils/arrays';
import { DAYS_PER_YEAR, MS_PER_DAY, toLocalDate } from '../utils/calendar';
import { calculateLifetimeTotals } from './profile/quitAttempts';
import { calculateYearlySavings } from './savings';

export const MAX_FORECAST_YEARS = 50;

/** Returns undefined if no goal is active. */
export function findActiveGoal(savingsGoals) {
  return savingsGoals.find(goal => goal.completedAt === null);
}

export function listCompletedGoals(savingsGoals) {
  return savingsGoals.filter(goal => goal.completedAt !== null);
}

/** Returns the record changes that complete the active goal, if any, and start a new one. */
export function getGoalStartChanges({ profile, savingsGoals }, { id, name, price }, now) {
  return {
    savingsGoals: [
      ...savingsGoals.map(goal => ({ ...goal, completedAt: goal.completedAt ?? now })),
      { id, name, price, currency: profile.currency, createdAt: now, completedAt: null },
    ],
  };
}

/**
 * Returns the savings of all attempts minus the prices of completed goals, counting only amounts in
 * `profile.currency`. It is negative if savings were corrected downward after a goal was completed.
 */
function calculateBalance(records, now) {
  const isInProfileCurrency = ({ currency }) => currency === records.profile.currency;
  const savings = calculateLifetimeTotals(records, now).savings.find(isInProfileCurrency);
  const completedGoals = listCompletedGoals(records.savingsGoals).filter(isInProfileCurrency);
  return savings.amount - sumBy(completedGoals, goal => goal.price);
}

function forecastGoal(remainingAmount, records, now) {
  if (remainingAmount === 0) {
    return { status: 'reached' };
  }
  const yearlySavings = calculateYearlySavings(records, now);
  if (yearlySavings === 0) {
    return { status: 'noSavings' };
  }
  const remainingYears = remainingAmount / yearlySavings;
  if (remainingYears > MAX_FORECAST_YEARS) {
    return { status: 'beyondForecast' };
  }
  const { quitAt } = records.profile;
  const remainingMs = Math.round(remainingYears * DAYS_PER_YEAR * MS_PER_DAY);
  return {
    status: now < quitAt ? 'notStarted' : 'inProgress',
    expectedDate: toLocalDate(Math.max(now, quitAt) + remainingMs),
  };
}

/**
 * Returns `{ status, fraction, savedAmount, remainingAmount }`. `status` is one of:
 * - 'notStarted' (before `quitAt`) and 'inProgress', which add `expectedDate`;
 * - 'reached';
 * - 'noSavings', when the product's price is 0;
 * - 'beyondForecast', when more than MAX_FORECAST_YEARS remain;
 * - 'currencyMismatch', without amounts, because the app has no exchange rates.
 */
export function calculateGoalProgress(goal, records, now) {
  if (goal.currency !== records.profile.currency) {
    return { status: 'currencyMismatch', fraction: 0 };
  }
  const remainingAmount = Math.max(0, goal.price - calculateBalance(records, now));
  const savedAmount = Math.max(0, goal.price - remainingAmount);
  return {
    ...forecastGoal(remainingAmount, records, now),
    fraction: savedAmount / goal.price,
    savedAmount,
    remainingAmount,
  };
}
