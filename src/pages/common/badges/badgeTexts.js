export function formatRequirement({ requirement, threshold }, { formatNumber }) {
  return requirement.replace('{count}', formatNumber(threshold));
}

/** "12 of 14 days" for a locked badge whose `threshold` is above 1. */
export function formatProgress({ value, threshold, unit }, { formatNumber, formatPercent }) {
  return unit === 'percent'
    ? `${formatPercent(value / 100)} of ${formatPercent(threshold / 100)}`
    : `${formatNumber(value)} of ${formatNumber(threshold)} ${unit}`;
}
