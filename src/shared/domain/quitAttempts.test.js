import { buildQuitAttempt } from '../../../test/factories/quitAttempts';
import { buildProfile, buildSlip } from '../../../test/factories/records';
import { getTimestampDaysAgo, NOW } from '../../../test/factories/time';
import { calculateLifetimeTotals, hasDailySlips } from './quitAttempts';

function buildRecords({ quitDaysAgo = 20, slipDaysAgo = [], quitAttempts = [] }) {
  return {
    profile: buildProfile({ quitAt: getTimestampDaysAgo(quitDaysAgo) }),
    logEntries: slipDaysAgo.map(daysAgo => buildSlip({ at: getTimestampDaysAgo(daysAgo) })),
    quitAttempts,
  };
}

test('bestStreakDays is the longest interval between slips', () => {
  const records = buildRecords({ slipDaysAgo: [60, 17, 4.5] });

  expect(calculateLifetimeTotals(records, NOW).bestStreakDays).toBe(12);
});

test('bestStreakDays includes earlier attempts', () => {
  const records = buildRecords({ quitAttempts: [buildQuitAttempt({ bestStreakDays: 45 })] });

  expect(calculateLifetimeTotals(records, NOW).bestStreakDays).toBe(45);
});

test('lifetime savings are summed per currency', () => {
  const quitAttempts = [
    buildQuitAttempt({ savings: 30, currency: 'EUR' }),
    buildQuitAttempt({ savings: 25 }),
  ];

  expect(calculateLifetimeTotals(buildRecords({ quitAttempts }), NOW).savings).toEqual([
    { amount: 125, currency: 'USD' },
    { amount: 30, currency: 'EUR' },
  ]);
});

test.each([
  { slipDaysAgo: [2, 1, 0], expected: true },
  { slipDaysAgo: [3, 1, 0], expected: true },
  { slipDaysAgo: [4, 1, 0], expected: false },
  { slipDaysAgo: [0.2, 0.1, 0], expected: false },
])('hasDailySlips is $expected for slips $slipDaysAgo days ago', ({ slipDaysAgo, expected }) => {
  expect(hasDailySlips(buildRecords({ slipDaysAgo }), NOW)).toBe(expected);
});

test('hasDailySlips ignores slips before quitAt', () => {
  expect(hasDailySlips(buildRecords({ quitDaysAgo: 1.5, slipDaysAgo: [2, 1, 0] }), NOW)).toBe(
    false,
  );
});
