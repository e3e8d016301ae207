/** The verb that starts a `requirement`, as it reads after "I" or "You" once the badge is earned. */
const ACHIEVEMENT_VERBS = {
  Add: 'added',
  Clear: 'cleared',
  Complete: 'completed',
  Earn: 'earned',
  Finish: 'finished',
  Have: 'have',
  Log: 'logged',
  Make: 'made',
  Name: 'named',
  Note: 'noted',
  Post: 'posted',
  Reach: 'reached',
  Run: 'ran',
  Save: 'saved',
  Send: 'sent',
  Set: 'set',
  Solve: 'solved',
  Start: 'started',
  Support: 'supported',
  Write: 'wrote',
};

export function formatRequirement({ requirement, threshold }, { formatNumber }) {
  return requirement.replace('{count}', formatNumber(threshold));
}

/** "reached Day 14" for the requirement "Reach Day 14". */
export function formatAchievement(badge, formatters) {
  return formatRequirement(badge, formatters).replace(/^\w+/, verb => ACHIEVEMENT_VERBS[verb]);
}

export function formatShareMessage(badge, formatters) {
  const achievement = formatAchievement(badge, formatters);
  return `An update on quitting nicotine: I ${achievement}. That’s the “${badge.name}” badge in Landfall.`;
}

/** "12 of 14 days" for a locked badge whose `threshold` is above 1. */
export function formatProgress({ value, threshold, unit }, { formatNumber, formatPercent }) {
  return unit === 'percent'
    ? `${formatPercent(value / 100)} saved, ${formatPercent((threshold - value) / 100)}\u00A0to\u00A0go`
    : `${formatNumber(value)} of ${formatNumber(threshold)} ${unit}`;
}
