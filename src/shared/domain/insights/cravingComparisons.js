// A comparison is `{ direction, first, last }`, where `direction` is 'down', 'steady' or 'up'. It
// compares a week with the one before, and the ends of a longer trend with each other.

// A shorter summary, such as the evening of the installation, is not compared.
const MIN_TRACKED_DAY_COUNT = 4;

// Smaller differences are 'steady'.
const MIN_RELATIVE_RATE_CHANGE = 0.2;
const MIN_RATE_CHANGE = 0.1;
const MIN_INTENSITY_CHANGE = 0.5;

function listComparableValues(trend, fieldName) {
  const summaries = trend.bucketUnit === 'day' ? [trend.previousWeek, trend] : trend.buckets;
  return summaries
    .filter(summary => summary !== null && summary.trackedDayCount >= MIN_TRACKED_DAY_COUNT)
    .map(summary => summary[fieldName])
    .filter(value => value !== null);
}

function compareEnds(values, minimumChange) {
  const first = values[0];
  const last = values.at(-1);
  if (Math.abs(last - first) < minimumChange) {
    return { direction: 'steady', first, last };
  }
  return { direction: last < first ? 'down' : 'up', first, last };
}

/** Compares the daily rates of `trend`. Returns null without two comparable summaries. */
export function compareRates(trend) {
  const rates = listComparableValues(trend, 'dailyRate');
  return rates.length < 2
    ? null
    : compareEnds(rates, Math.max(MIN_RATE_CHANGE, MIN_RELATIVE_RATE_CHANGE * rates[0]));
}

/** Compares the mean intensities of `trend`. Returns null without two comparable summaries. */
export function compareIntensities(trend) {
  const means = listComparableValues(trend, 'meanIntensity');
  return means.length < 2 ? null : compareEnds(means, MIN_INTENSITY_CHANGE);
}
