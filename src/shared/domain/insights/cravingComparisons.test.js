import { compareIntensities, compareRates } from './cravingComparisons';

function buildSummary(value, trackedDayCount = 7) {
  return { dailyRate: value, meanIntensity: value, trackedDayCount };
}

function buildWeeklyTrend(...buckets) {
  return { bucketUnit: 'week', buckets };
}

test.each([
  [5, 4, 'down'],
  [5, 4.1, 'steady'],
  [5, 6, 'up'],
  [0, 0.09, 'steady'],
  [0, 0.1, 'up'],
])('a daily rate from %d to %d is %s', (first, last, direction) => {
  const trend = buildWeeklyTrend(buildSummary(first), buildSummary(last));

  expect(compareRates(trend)).toEqual({ direction, first, last });
});

test.each([
  [6, 5.5, 'down'],
  [6, 5.6, 'steady'],
  [6, 6.5, 'up'],
])('a mean intensity from %d to %d is %s', (first, last, direction) => {
  const trend = buildWeeklyTrend(buildSummary(first), buildSummary(last));

  expect(compareIntensities(trend)).toEqual({ direction, first, last });
});

describe.each([
  ['compareRates', compareRates],
  ['compareIntensities', compareIntensities],
])('%s', (functionName, compareTrend) => {
  test.each([
    [3, 'steady'],
    [4, 'up'],
  ])('with %i tracked days in a low first bucket is %s', (trackedDayCount, expectedDirection) => {
    const firstBucket = buildSummary(0, trackedDayCount);
    const trend = buildWeeklyTrend(firstBucket, buildSummary(1), buildSummary(1));

    expect(compareTrend(trend).direction).toBe(expectedDirection);
  });

  test('is null for a week whose previous week has 3 tracked days', () => {
    const week = { ...buildSummary(5), bucketUnit: 'day', previousWeek: buildSummary(1, 3) };

    expect(compareTrend(week)).toBeNull();
  });
});
