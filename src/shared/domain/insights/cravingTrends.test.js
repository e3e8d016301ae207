import { generateLogHistory } from '../../../../test/factories/generateLogHistory';
import { buildInsightRecords, buildPastCraving } from '../../../../test/factories/insights';
import { buildSlip } from '../../../../test/factories/logEntries';
import { buildProfile } from '../../../../test/factories/profiles';
import { getTimestampDaysAgo, NOW } from '../../../../test/factories/time';
import { sumBy } from '../../utils/arrays';
import { toEpochHour } from '../../utils/calendar';
import {
  buildLongRangeTrend,
  buildRecentTrend,
  buildWeekTrend,
  listTriggerChanges,
} from './cravingTrends';

const CURRENT_EPOCH_HOUR = toEpochHour(NOW);

function buildWeek(records, weeksAgo = 0) {
  return buildWeekTrend(buildInsightRecords(records), CURRENT_EPOCH_HOUR, weeksAgo);
}

describe('a week', () => {
  test('is the 7 dates that end today', () => {
    expect(buildWeek()).toMatchObject({ firstDate: '2027-01-02', lastDate: '2027-01-08' });
  });

  test('that ends today is compared with the previous week up to the same hour', () => {
    const logEntries = [buildPastCraving(7, '14:00'), buildPastCraving(7, '20:00')];

    expect(buildWeek({ logEntries }).previousWeek.events).toMatchObject([{ hour: 14 }]);
  });

  test('that is complete is compared with the whole previous week', () => {
    expect(
      buildWeek({ logEntries: [buildPastCraving(14, '20:00')] }, 1).previousWeek.events,
    ).toHaveLength(1);
  });

  test('has a null dailyRate before the installation and 0 after it', () => {
    const { buckets } = buildWeek({ profile: buildProfile({ quitAt: getTimestampDaysAgo(1) }) });

    expect(buckets.map(bucket => bucket.dailyRate)).toEqual([null, null, null, null, null, 0, 0]);
  });

  test('has no previousWeek if that week is untracked', () => {
    expect(
      buildWeek({ profile: buildProfile({ quitAt: getTimestampDaysAgo(6) }) }).previousWeek,
    ).toBeNull();
  });

  test('averages a rating of 0 and omits an unrated event', () => {
    const logEntries = [
      buildPastCraving(2, '09:00', { intensity: 0 }),
      buildPastCraving(1, '09:00', { intensity: 7 }),
      buildSlip(),
    ];

    expect(buildWeek({ logEntries }).meanIntensity).toBe(3.5);
  });
});

test('listTriggerChanges subtracts the counts of the previous week', () => {
  const logEntries = [
    buildPastCraving(9, '09:00', { triggerIds: ['coffee'] }),
    buildPastCraving(8, '09:00', { triggerIds: ['coffee'] }),
    buildPastCraving(2, '09:00', { triggerIds: ['coffee', 'stress'] }),
    buildPastCraving(1, '09:00', { triggerIds: ['stress'] }),
  ];

  expect(listTriggerChanges(buildWeek({ logEntries }))).toEqual([
    { triggerId: 'stress', count: 2, change: 2 },
    { triggerId: 'coffee', count: 1, change: -1 },
  ]);
});

test('listTriggerChanges has no change from a partly tracked week', () => {
  const week = buildWeek({
    profile: buildProfile({ quitAt: getTimestampDaysAgo(12) }),
    logEntries: [buildPastCraving(1, '09:00', { triggerIds: ['stress'] })],
  });

  expect(listTriggerChanges(week)).toEqual([{ triggerId: 'stress', count: 1, change: null }]);
});

test('the recent trend covers 28 dates in weekly buckets', () => {
  const logEntries = [28, 27, 7, 6, 0].map(daysAgo => buildPastCraving(daysAgo, '09:00'));

  const { buckets } = buildRecentTrend(buildInsightRecords({ logEntries }), CURRENT_EPOCH_HOUR);

  expect(buckets.map(bucket => bucket.events.length)).toEqual([1, 0, 1, 2]);
});

test('the long-range trend puts every craving of 10,000 entries in a bucket', () => {
  const logEntries = generateLogHistory({ entryCount: 10_000, dayCount: 1826 });

  const { buckets } = buildLongRangeTrend(buildInsightRecords({ logEntries }), CURRENT_EPOCH_HOUR);

  expect(sumBy(buckets, bucket => bucket.events.length)).toBe(
    logEntries.filter(entry => entry.kind === 'craving').length,
  );
});

test.each([
  [41, 'week', '2026-11-28'],
  [42, 'month', '2026-11-01'],
  [160, 'month', '2026-08-01'],
  [161, 'quarter', '2026-07-01'],
  [464, 'quarter', '2025-10-01'],
  [465, 'year', '2025-01-01'],
])(
  'the long-range trend %i days after the installation has %s buckets from %s',
  (daysAgo, bucketUnit, firstDate) => {
    const profile = buildProfile({ quitAt: getTimestampDaysAgo(daysAgo) });

    const trend = buildLongRangeTrend(buildInsightRecords({ profile }), CURRENT_EPOCH_HOUR);

    expect(trend).toMatchObject({ bucketUnit, firstDate, lastDate: '2027-01-08' });
  },
);
