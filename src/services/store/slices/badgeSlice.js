import { createSelector } from 'reselect';

import { listUnseenBadges } from '../../../shared/domain/badges/badges';

/** Returns the badges that await their celebration, most recent first. */
export const selectUnseenBadges = createSelector(
  [state => state.records.badgeUnlocks],
  listUnseenBadges,
);

export function createBadgeSlice({ updateRecords }) {
  return {
    markBadgesSeen: badgeIds =>
      updateRecords(({ badgeUnlocks }) => ({
        badgeUnlocks: badgeUnlocks.map(unlock =>
          badgeIds.includes(unlock.badgeId) ? { ...unlock, isSeen: true } : unlock,
        ),
      })),
  };
}
