import {
  compareIntensities,
  compareRates,
} from '../../../shared/domain/insights/cravingComparisons';
import { MAX_INTENSITY } from '../../../shared/domain/records/fieldSchemas';
import { addDays, DAYS_PER_WEEK } from '../../../shared/utils/calendar';

// Each export takes a trend and the result of useFormatters.

export function describeDates(
  { bucketUnit, firstDate, lastDate, trackedDayCount },
  { formatDate },
) {
  return bucketUnit === 'day'
    ? `${formatDate(firstDate, 'short')} – ${formatDate(lastDate, 'short')}`
    : `Since ${formatDate(addDays(lastDate, 1 - trackedDayCount), 'medium')}`;
}

export function describeCount({ events, trackedDayCount }, { formatCount, formatNumber }) {
  const noun = events.length === 1 ? 'craving' : 'cravings';
  return {
    countText: formatNumber(events.length),
    unitText: `${noun} in ${formatCount(trackedDayCount, 'day')}`,
  };
}

function describeWeekChange({ events, previousWeek }, { formatNumber }) {
  const change = events.length - previousWeek.events.length;
  if (change === 0) {
    return { text: 'The same as the week before', isDecrease: false };
  }
  return {
    text: `${formatNumber(Math.abs(change))} ${change < 0 ? 'fewer' : 'more'} than the week before`,
    isDecrease: change < 0,
  };
}

/** Returns `{ text, isDecrease }`. Two whole weeks are compared by count, and the rest by rate. */
export function describeCountChange(trend, formatters) {
  if (trend.previousWeek?.trackedDayCount === DAYS_PER_WEEK) {
    return describeWeekChange(trend, formatters);
  }
  const comparison = compareRates(trend);
  if (comparison === null) {
    return { text: 'Too early for a trend', isDecrease: false };
  }
  const { direction, first, last } = comparison;
  const { formatNumber } = formatters;
  const changeText =
    direction === 'steady' ? 'much as before' : `${direction} from ${formatNumber(first)}`;
  // In a trend longer than a week, `last` is the rate of its end and not of the whole.
  const rateText = `${formatNumber(last)} a day${trend.bucketUnit === 'day' ? '' : ' lately'}`;
  return { text: `${rateText}, ${changeText}`, isDecrease: direction === 'down' };
}

/** Returns the props of a FindingCard. */
export function describeIntensity(trend, { formatNumber }) {
  if (trend.meanIntensity === null) {
    return {
      title: 'No intensity ratings here',
      detail: 'Rate a craving when you log it or finish an SOS mission.',
    };
  }

  const comparison = compareIntensities(trend);
  const detail =
    trend.bucketUnit === 'day' && comparison !== null
      ? 'Dashes mark the week before'
      : `Your average rating by ${trend.bucketUnit}`;
  if (comparison === null || comparison.direction === 'steady') {
    return {
      title: `Intensity averaged ${formatNumber(trend.meanIntensity)}\u00A0out\u00A0of\u00A0${MAX_INTENSITY}`,
      detail,
    };
  }
  const { direction, first, last } = comparison;
  return {
    title: `Intensity ${direction === 'down' ? 'eased' : 'rose'} from ${formatNumber(first)}\u00A0to\u00A0${formatNumber(last)}`,
    detail,
  };
}
