import { DAYS_PER_WEEK } from '../../../shared/domain/calendar';
import { MAX_INTENSITY } from '../../../shared/domain/records/fieldSchemas';

// Each export takes a trend and the result of useFormatters, and returns props of a FindingCard.

// Smaller differences are described as steady.
const MIN_RELATIVE_RATE_CHANGE = 0.2;
const MIN_RATE_CHANGE = 0.1;
const MIN_INTENSITY_CHANGE = 0.5;

const BUCKET_DESCRIPTIONS = { 1: 'day by day', [DAYS_PER_WEEK]: 'week by week' };

function describeBuckets({ bucketDays }) {
  return BUCKET_DESCRIPTIONS[bucketDays] ?? `in ${bucketDays}-day steps`;
}

function compareWeekCounts({ events, dailyRate, previousWeek }, { formatCount, formatNumber }) {
  if (previousWeek === null) {
    return { detail: 'Your first week. Each craving you log sharpens the picture.' };
  }
  if (previousWeek.trackedDayCount < DAYS_PER_WEEK) {
    const daysText = formatCount(previousWeek.trackedDayCount, 'day');
    return {
      detail: `${formatNumber(dailyRate)} a day, after ${formatNumber(previousWeek.dailyRate)} a day in the ${daysText} before`,
    };
  }
  const change = events.length - previousWeek.events.length;
  if (change < 0) {
    return {
      detail: `${formatNumber(-change)} fewer than the week before`,
      detailColor: 'primary',
    };
  }
  return {
    detail:
      change === 0
        ? 'The same as the week before'
        : `${formatNumber(change)} more than the week before`,
  };
}

export function describeWeekCount(trend, formatters) {
  const { events, trackedDayCount } = trend;
  const { formatCount } = formatters;
  const countText =
    events.length === 0 ? 'No cravings logged' : formatCount(events.length, 'craving');
  return {
    title: `${countText} ${trackedDayCount === 1 ? 'on your first day' : `in ${trackedDayCount} days`}`,
    ...compareWeekCounts(trend, formatters),
  };
}

export function describeRateTrend(trend, { formatCount, formatNumber }) {
  const rates = trend.buckets.map(bucket => bucket.dailyRate).filter(rate => rate !== null);
  if (trend.events.length === 0) {
    return { title: 'No cravings logged', detail: 'If one comes, log it and it shows up here.' };
  }
  if (rates.length < 2) {
    return {
      title: `${formatCount(trend.events.length, 'craving')} so far`,
      detail: 'Daily average. Keep logging into a second week to see a trend.',
    };
  }

  const detail = `${formatNumber(trend.events.length)} in all, averaged ${describeBuckets(trend)}`;
  const change = rates.at(-1) - rates[0];
  if (Math.abs(change) < Math.max(MIN_RATE_CHANGE, MIN_RELATIVE_RATE_CHANGE * rates[0])) {
    return {
      title: `${formatCount(rates.at(-1), 'craving')} a day, much like at the start`,
      detail,
    };
  }
  return {
    title: `Cravings ${change < 0 ? 'fell' : 'rose'} from ${formatNumber(rates[0])} to ${formatNumber(rates.at(-1))} a day`,
    detail,
  };
}

/** Compares a week with the one before, and the ends of a longer trend with each other. */
export function describeIntensity(trend, { formatNumber }) {
  if (trend.meanIntensity === null) {
    return {
      title: 'No intensity ratings here',
      detail: 'Rate a craving when you log it or finish an SOS mission.',
    };
  }

  const isWeek = trend.bucketDays === 1;
  const means = (isWeek ? [trend.previousWeek, trend] : trend.buckets)
    .map(summary => summary?.meanIntensity ?? null)
    .filter(mean => mean !== null);
  const change = means.at(-1) - means[0];
  const detail =
    isWeek && means.length > 1
      ? 'Daily average. Dashes mark the week before.'
      : `Your average rating, ${describeBuckets(trend)}`;
  if (Math.abs(change) < MIN_INTENSITY_CHANGE) {
    return {
      title: `Intensity averaged ${formatNumber(trend.meanIntensity)} out of ${MAX_INTENSITY}`,
      detail,
    };
  }
  return {
    title: `Intensity ${change < 0 ? 'eased' : 'rose'} from ${formatNumber(means[0])} to ${formatNumber(means.at(-1))}`,
    detail,
  };
}
