import { BADGE_FAMILIES } from '../../../shared/content/badges';
import { createRange } from '../../../shared/domain/arrays';

/** Returns a SectionList section for each family in `badges`, with rows of `columnCount` badges. */
export function buildBadgeSections(badges, columnCount) {
  return BADGE_FAMILIES.map(family => {
    const familyBadges = badges.filter(badge => badge.familyId === family.id);
    const rows = createRange(Math.ceil(familyBadges.length / columnCount)).map(rowIndex =>
      familyBadges.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
    );
    return {
      key: family.id,
      family,
      badges: familyBadges,
      data: rows.map(rowBadges => ({ key: rowBadges[0].id, badges: rowBadges })),
    };
  }).filter(section => section.badges.length > 0);
}
