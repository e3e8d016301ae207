import { BADGE_FAMILIES } from '../../../shared/content/badges';
import { listEarnedBadges } from '../../../shared/domain/badges/badges';
import { splitIntoChunks } from '../../../shared/utils/arrays';

const RECENT_BADGE_COUNT = 6;

export function formatEarnedCount(badges) {
  return `${listEarnedBadges(badges).length} of ${badges.length}`;
}

function splitIntoRows(badges, columnCount) {
  return splitIntoChunks(badges, columnCount).map(rowBadges => ({ badges: rowBadges }));
}

/** Returns no badges while all earned ones are of one family, whose section they would repeat. */
function listRecentBadges(badges) {
  const earnedBadges = listEarnedBadges(badges);
  const familyCount = new Set(earnedBadges.map(badge => badge.familyId)).size;
  return familyCount > 1 ? earnedBadges.slice(0, RECENT_BADGE_COUNT) : [];
}

/** Returns the SectionList sections for `badges`: the recent ones, then each family. */
export function buildBadgeSections(badges, columnCount) {
  const recentSection = {
    key: 'recent',
    title: 'Recently earned',
    data: splitIntoRows(listRecentBadges(badges), columnCount),
  };
  const familySections = BADGE_FAMILIES.map(({ id, title, note }) => {
    const familyBadges = badges.filter(badge => badge.familyId === id);
    return {
      key: id,
      title,
      note,
      countText: formatEarnedCount(familyBadges),
      data: splitIntoRows(familyBadges, columnCount),
    };
  });
  return [recentSection, ...familySections].filter(section => section.data.length > 0);
}
