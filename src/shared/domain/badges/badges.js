import { weakMapMemoize } from 'reselect';

import { BADGES } from '../../content/badges';
import { rankIndexes } from '../../utils/arrays';
import { isDayZeroPromptDue } from '../dayZero';
import { BADGE_METRICS, QUIT_DATE_METRICS } from './badgeMetrics';

const indexUnlocks = weakMapMemoize(
  badgeUnlocks => new Map(badgeUnlocks.map(unlock => [unlock.badgeId, unlock])),
);

/** Returns `[metric, badges]` for each metric that has a locked badge. */
const groupLockedBadges = weakMapMemoize(badgeUnlocks => {
  const unlocksById = indexUnlocks(badgeUnlocks);
  const badgesByMetric = {};
  for (const badge of BADGES.filter(({ id }) => !unlocksById.has(id))) {
    badgesByMetric[badge.metric] ??= [];
    badgesByMetric[badge.metric].push(badge);
  }
  return Object.entries(badgesByMetric);
});

/** Stores an unlock for each badge whose threshold is reached. It never removes one. */
export function reconcileBadges(records, now) {
  const newUnlocks = groupLockedBadges(records.badgeUnlocks).flatMap(([metric, badges]) => {
    // Until the user leaves the Day 0 page, a new plan or date can still move `quitAt`.
    if (metric in QUIT_DATE_METRICS && isDayZeroPromptDue(records, now)) {
      return [];
    }
    const { value, getReachedAt } = BADGE_METRICS[metric](records, now);
    return badges
      .filter(({ threshold }) => value >= threshold)
      .map(({ id, threshold }) => ({
        badgeId: id,
        unlockedAt: Math.min(getReachedAt(threshold), now),
        isSeen: false,
      }));
  });

  if (newUnlocks.length === 0) {
    return records;
  }
  return { ...records, badgeUnlocks: [...records.badgeUnlocks, ...newUnlocks] };
}

function createEarnedBadge(badge, { unlockedAt }) {
  return { ...badge, isEarned: true, unlockedAt };
}

/**
 * Returns the badges with `isEarned`, plus `unlockedAt` if earned and the metric's `value` if not.
 * The taper family is listed only for a user who has had a taper plan.
 */
export function listBadges(records, now) {
  const unlocksById = indexUnlocks(records.badgeUnlocks);
  const hasTapered = records.taperPlans.length > 0;

  return BADGES.filter(badge => badge.familyId !== 'taper' || hasTapered).map(badge =>
    unlocksById.has(badge.id)
      ? createEarnedBadge(badge, unlocksById.get(badge.id))
      : { ...badge, isEarned: false, value: BADGE_METRICS[badge.metric](records, now).value },
  );
}

/** Returns the locked item of `listBadges` with the most progress, or undefined if all are earned. */
export function findNextBadge(badges) {
  const lockedBadges = badges.filter(badge => !badge.isEarned);
  const [nextIndex] = rankIndexes(lockedBadges.map(badge => badge.value / badge.threshold));
  return lockedBadges[nextIndex];
}

/** Returns the earned items of `listBadges`, most recent first. */
export function listEarnedBadges(badges) {
  return badges
    .filter(badge => badge.isEarned)
    .sort((first, second) => second.unlockedAt - first.unlockedAt);
}

/** Returns the earned badges that have not been celebrated, most recent first. */
export function listUnseenBadges(badgeUnlocks) {
  const unlocksById = indexUnlocks(badgeUnlocks);
  const badges = BADGES.filter(badge => unlocksById.get(badge.id)?.isSeen === false);
  return listEarnedBadges(badges.map(badge => createEarnedBadge(badge, unlocksById.get(badge.id))));
}
