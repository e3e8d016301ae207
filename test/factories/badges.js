import { reconcileState } from '../../src/shared/domain/reconcileState';
import { DEFAULT_RECORDS } from '../../src/shared/domain/records/recordTypes';
import { NOW } from './time';

/** Adds the unlocks that `records` have earned at NOW, all seen except for `unseenIds`. */
export function addBadgeUnlocks(records, unseenIds = []) {
  const { badgeUnlocks } = reconcileState({ ...DEFAULT_RECORDS, ...records }, NOW);
  return {
    ...records,
    badgeUnlocks: badgeUnlocks.map(unlock => ({
      ...unlock,
      isSeen: !unseenIds.includes(unlock.badgeId),
    })),
  };
}
