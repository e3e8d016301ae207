import { buildSlip } from '../../../test/factories/logEntries';
import { buildProfile } from '../../../test/factories/profiles';
import { buildSavingsGoal } from '../../../test/factories/savingsGoals';
import { buildTaperRecords } from '../../../test/factories/taper';
import { getTimestampDaysAgo, NOW } from '../../../test/factories/time';
import { DEFAULT_RECORDS } from './records/recordTypes';
import { calculateGoalProgress } from './savingsGoals';

/** Defaults to a goal of 200 after 10 days of saving 5 a day. */
function getProgress({ goal, profile, ...records } = {}) {
  return calculateGoalProgress(
    buildSavingsGoal(goal),
    {
      ...DEFAULT_RECORDS,
      profile: buildProfile({ quitAt: getTimestampDaysAgo(10), ...profile }),
      ...records,
    },
    NOW,
  );
}

test('forecasts the date from the daily savings', () => {
  expect(getProgress()).toEqual({
    status: 'inProgress',
    fraction: 0.25,
    savedAmount: 50,
    remainingAmount: 150,
    expectedDate: '2027-02-07',
  });
});

test('forecasts from quitAt when it is in the future', () => {
  const progress = getProgress({ profile: { quitAt: getTimestampDaysAgo(-5) } });

  expect(progress).toMatchObject({ status: 'notStarted', expectedDate: '2027-02-22' });
});

test('delays the date by the cost of a slip', () => {
  expect(getProgress({ logEntries: [buildSlip({ amount: 10 })] }).expectedDate).toBe('2027-02-08');
});

test.each([50, 20])('reaches a goal of %d with savings of 50', price => {
  expect(getProgress({ goal: { price } })).toMatchObject({ status: 'reached', fraction: 1 });
});

test('has no forecast when the product price is 0', () => {
  const prices = [{ effectiveAt: 0, packagePrice: 0, packageSize: 20 }];

  expect(getProgress({ profile: { prices } }).status).toBe('noSavings');
});

test('has no forecast beyond 50 years', () => {
  expect(getProgress({ goal: { price: 1_000_000_000 } }).status).toBe('beyondForecast');
});

test('does not compare a goal with savings in another currency', () => {
  expect(getProgress({ profile: { currency: 'EUR' } }).status).toBe('currencyMismatch');
});

test.each([
  ['USD', 20],
  ['EUR', 50],
])('after a completed goal of 30 %s, %d USD remain saved', (currency, expectedAmount) => {
  const savingsGoals = [buildSavingsGoal({ price: 30, currency, completedAt: NOW })];

  expect(getProgress({ savingsGoals }).savedAmount).toBe(expectedAmount);
});

test('never reports negative savings when completed goals exceed them', () => {
  const savingsGoals = [buildSavingsGoal({ price: 80, completedAt: NOW })];

  expect(getProgress({ savingsGoals })).toMatchObject({ savedAmount: 0, remainingAmount: 230 });
});

test.each([
  ['USD', 90],
  ['EUR', 50],
])('with an earlier attempt that saved 40 %s, %d USD are saved', (currency, expectedAmount) => {
  const quitAttempts = [{ savings: 40, currency }];

  expect(getProgress({ quitAttempts }).savedAmount).toBe(expectedAmount);
});

test('counts the savings of a taper', () => {
  const records = buildTaperRecords({ elapsedDays: 2, doses: [8, 7] });

  expect(getProgress(records).savedAmount).toBeCloseTo(1.5);
});
