import { listBucketPeaks } from './listBucketPeaks';

function buildBuckets(eventCounts, trackedDayCount) {
  return eventCounts.map(count => ({ trackedDayCount, dailyRate: count / trackedDayCount }));
}

test('gives the busiest month the full height at less than 1 event a day', () => {
  const peaks = listBucketPeaks(buildBuckets([12, 24], 30));

  expect(peaks.map(peak => peak.intensity)).toEqual([5, 10]);
});

test.each([1, 7, 30])('gives 1 event in %d days a third of the height', trackedDayCount => {
  const [peak] = listBucketPeaks(buildBuckets([1], trackedDayCount));

  expect(peak.intensity).toBeCloseTo(3.33);
});

test('leaves a gap for a bucket without an event', () => {
  const peaks = listBucketPeaks(buildBuckets([0, 3], 1));

  expect(peaks).toEqual([{ xFraction: 0.75, intensity: 10 }]);
});
