import { buildQuitRecords } from '../../../../test/factories/profileEdits';
import { buildProfile } from '../../../../test/factories/profiles';
import { buildQuitAttempt } from '../../../../test/factories/quitAttempts';
import { buildTaperRecords } from '../../../../test/factories/taper';
import { getTimestampDaysAgo, NOW } from '../../../../test/factories/time';
import { DEFAULT_RECORDS } from '../records/recordTypes';
import {
  calculateAttemptTaperSavings,
  calculateLifetimeTotals,
  getDefaultRelapseDate,
  hasDailySlips,
} from './quitAttempts';

function buildRecords({ quitDaysAgo = 20, slipDaysAgo, quitAttempts = [] }) {
  return { ...DEFAULT_RECORDS, ...buildQuitRecords({ quitDaysAgo, slipDaysAgo }), quitAttempts };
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

test.each([
  { slipDaysAgo: [7, 6, 5, 3, 2, 1, 0], expected: '2027-01-01' },
  { slipDaysAgo: [15, 14, 2, 1], expected: '2027-01-06' },
  { slipDaysAgo: [6, 3], expected: '2027-01-02' },
  { slipDaysAgo: [7, 3], expected: '2027-01-05' },
  { slipDaysAgo: [30], expected: '2027-01-08' },
  { slipDaysAgo: [], expected: '2027-01-08' },
])(
  'the default relapse date is $expected for slips $slipDaysAgo days ago',
  ({ slipDaysAgo, expected }) => {
    expect(getDefaultRelapseDate(buildRecords({ slipDaysAgo }), NOW)).toBe(expected);
  },
);

describe('calculateAttemptTaperSavings', () => {
  const records = { ...buildTaperRecords({ elapsedDays: 3, doses: [8, 7, 1] }), quitAttempts: [] };

  test('omits the logged dates from quitAt on', () => {
    const profile = { ...records.profile, quitAt: getTimestampDaysAgo(1) };

    expect(calculateAttemptTaperSavings({ ...records, profile }, NOW)).toBeCloseTo(1.5);
  });

  test('is 0 for a taper of another product', () => {
    expect(calculateAttemptTaperSavings({ ...records, profile: buildProfile() }, NOW)).toBe(0);
  });
});
