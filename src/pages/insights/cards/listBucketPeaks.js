import { MAX_INTENSITY } from '../../../shared/domain/records/fieldSchemas';

// Keeps a single event from drawing the highest peak.
const MIN_FULL_HEIGHT_EVENT_COUNT = 3;

/** Returns a Landscape peak above the axis label of each of a trend's `buckets` that has an event. */
export function listBucketPeaks(buckets) {
  const rates = buckets.map(bucket => bucket.dailyRate ?? 0);
  const bucketDayCount = Math.max(...buckets.map(bucket => bucket.trackedDayCount));
  const axisMaximum = Math.max(MIN_FULL_HEIGHT_EVENT_COUNT / bucketDayCount, ...rates);

  return rates
    .map((rate, index) => ({
      xFraction: (index + 0.5) / rates.length,
      intensity: (rate / axisMaximum) * MAX_INTENSITY,
    }))
    .filter(peak => peak.intensity > 0);
}
